import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../../components';
import { formatRupiah } from '../../../../../domain/money';
import { useCurrentStaff } from '../../../../../stores/sessionHooks';

export function ReviewNotice({ amount }) {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const routeName = useCurrentStaff().role === 'admin' ? 'Reviews' : 'SyncStatus';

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
