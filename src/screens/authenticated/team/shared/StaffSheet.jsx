import { OptionSheet } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { compareNames } from '../../../../domain/text';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';

const compareStaff = (first, second) => second.active - first.active || compareNames(first, second);

/** Chooses a staff id, or one of `extraOptions`. Deactivated people come last. */
export function StaffSheet({ extraOptions = [], ...sheetProps }) {
  const { t } = useTranslation('attendance');
  const staffOptions = [...useStaffList()].sort(compareStaff).map(({ id, name, active }) => ({
    value: id,
    label: name,
    leading: <StaffAvatar staffId={id} name={name} />,
    subtitle: !active && t('person.deactivated'),
  }));

  return (
    <OptionSheet
      {...sheetProps}
      title={t('person.label')}
      options={[...extraOptions, ...staffOptions]}
    />
  );
}
