import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

export function OpeningHoursRow({ branch: { id, openingHours = [] }, title }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const count = new Set(openingHours.map(({ weekday }) => weekday)).size;

  return (
    <ListRow
      icon="time-outline"
      tone={count > 0 ? 'success' : 'neutral'}
      title={title ?? t('hours.title')}
      subtitle={count > 0 ? t('hours.openDays', { count }) : t('hours.notSet')}
      onPress={() => navigation.navigate('OpeningHours', { branchId: id })}
    />
  );
}
