import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState } from '../../../../components';
import { usePermission } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';

const FILTER_ICONS = { absent: 'happy-outline', archived: 'archive-outline' };

export function NoCustomers({ filter, onShowAll }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const canManageSettings = usePermission('manageSettings');
  const title = t(`empty.${filter.kind}.title`);
  const message = t(`empty.${filter.kind}.message`, { dayCount: filter.absentDayCount });

  if (filter.kind !== 'all') {
    return (
      <EmptyState
        icon={FILTER_ICONS[filter.kind]}
        title={title}
        message={message}
        action={{ label: t('empty.showAll'), onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title={title}
      message={message}
      action={{
        label: t('addCustomer'),
        icon: 'add',
        onPress: () => navigation.navigate('CustomerForm'),
      }}
    >
      {canManageSettings && (
        <Button
          variant="text"
          icon="document-text-outline"
          label={t('importCustomers')}
          onPress={() => navigation.navigate('Import', { importType: 'customers' })}
        />
      )}
    </EmptyState>
  );
}
