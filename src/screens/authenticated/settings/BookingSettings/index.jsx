import { ListRow, Notice, SectionCard } from '../../../../components';
import { ConflictNotice } from '../../../../containers/bookings/ConflictNotice';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatWeekday } from '../../../../domain/dates';
import { compareNames } from '../../../../domain/text';
import { useAvailableBranches } from '../../../../hooks/branches';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { OpeningHoursRow } from '../shared/OpeningHoursRow';

export function BookingSettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation('bookings');
  const branches = useAvailableBranches();
  const barbers = useStaffList()
    .filter((staff) => staff.active && staff.performsServices)
    .sort(compareNames);

  function describeDaysOff({ daysOff = [] }) {
    const days = daysOff.map((weekday) => formatWeekday(weekday, i18n.language)).join(', ');
    return days ? t('schedule.offOn', { days }) : t('schedule.noDaysOff');
  }

  return (
    <AppScreen businessWide title={t('account:menu.BookingSettings.title')}>
      <ConflictNotice />
      <Notice message={t('hours.introduction')} />
      <SectionCard rows icon="time-outline" title={t('hours.title')}>
        {branches.map((branch) => (
          <OpeningHoursRow key={branch.id} branch={branch} title={branch.name} />
        ))}
      </SectionCard>
      {barbers.length > 0 && (
        <SectionCard rows icon="cafe-outline" title={t('schedule.title')}>
          {barbers.map((barber) => (
            <ListRow
              key={barber.id}
              leading={<StaffAvatar staffId={barber.id} name={barber.name} />}
              title={barber.name}
              subtitle={describeDaysOff(barber)}
              onPress={() => navigation.navigate('StaffSchedule', { staffId: barber.id })}
            />
          ))}
        </SectionCard>
      )}
    </AppScreen>
  );
}
