import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { usePermission } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';

/** `amount` is the signed cash of the entries that await review. */
export function ReviewNotice({ amount }) {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const routeName = usePermission('resolveReviews') ? 'Reviews' : 'SyncStatus';

  if (!amount) return null;
  return (
    <Notice
      tone="warning"
      title={t('review.title', { amount: formatRupiah(amount) })}
      message={t(amount > 0 ? 'review.overMessage' : 'review.shortMessage')}
      action={{ label: t('review.action'), onPress: () => navigation.navigate(routeName) }}
    />
  );
}
