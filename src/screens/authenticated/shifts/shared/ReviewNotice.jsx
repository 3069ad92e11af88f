import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { usePermission } from '../../../../hooks/session';

export function ReviewNotice({ amount }) {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const routeName = usePermission('resolveReviews') ? 'Reviews' : 'SyncStatus';

  if (amount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('review.title', { amount: formatRupiah(amount) })}
      message={t('review.message')}
      action={{ label: t('review.action'), onPress: () => navigation.navigate(routeName) }}
    />
  );
}
