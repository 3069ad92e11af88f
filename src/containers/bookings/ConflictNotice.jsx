import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components';
import { useBookingConflicts } from '../../hooks/bookings';
import { useTranslation } from '../../i18n/useTranslation';

/** Counts the bookings that no longer fit, if any. For `filter`, see `useBookingConflicts`. */
export function ConflictNotice({ filter = {} }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const count = useBookingConflicts(filter).data?.length;

  if (!count) return null;
  return (
    <Notice
      tone="warning"
      message={t('affected.notice', { count })}
      action={{
        label: t('affected.open'),
        onPress: () => navigation.navigate('AffectedBookings', filter),
      }}
    />
  );
}
