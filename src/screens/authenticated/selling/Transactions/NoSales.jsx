import { useNavigation } from '@react-navigation/native';

import { EmptyState, NoResults } from '../../../../components';
import { usePermission } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';

export function NoSales({ search, filters, onClearSearch, onClearFilters }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const canViewAllSales = usePermission('viewAllSales');
  const hasFilters = Object.values(filters).some(Boolean);
  const clearAction = hasFilters
    ? { label: t('filter.clear'), onPress: onClearFilters }
    : undefined;

  if (search) return <NoResults query={search} onClear={onClearSearch} action={clearAction} />;
  if (hasFilters) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('empty.filteredTitle')}
        message={t('empty.filteredMessage')}
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('empty.title')}
      message={t(canViewAllSales ? 'empty.adminMessage' : 'empty.cashierMessage')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.popTo('Home', { screen: 'Pos' }),
      }}
    />
  );
}
