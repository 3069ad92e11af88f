import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../../components';
import { compareNames } from '../../../../domain/text';
import { useStaffList, useStaffTones } from '../../../../hooks/staff';

const compareStaff = (first, second) => second.active - first.active || compareNames(first, second);

/** Chooses a staff id, or one of `extraOptions`. Deactivated people come last. */
export function StaffSheet({ extraOptions = [], ...sheetProps }) {
  const { t } = useTranslation('attendance');
  const staffTones = useStaffTones();
  const staffOptions = [...useStaffList()].sort(compareStaff).map(({ id, name, active }) => ({
    value: id,
    label: name,
    name,
    tone: staffTones[id],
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
