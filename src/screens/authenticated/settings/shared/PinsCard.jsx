import { useState } from 'react';

import { ListRow, Pill, SectionCard } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { translateEnum } from '../../../../domain/enums';
import { compareNames } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PinSheet } from './PinSheet';

/** Lists the active members of `staffList`. A row opens the sheet that sets that person's PIN. */
export function PinsCard({ staffList, pinHolderIds }) {
  const { t } = useTranslation();
  const [selectedStaff, setSelectedStaff] = useState(null);
  const hasPin = ({ id }) => pinHolderIds.includes(id);
  const activeStaff = staffList.filter((staff) => staff.active).sort(compareNames);

  return (
    <>
      <SectionCard rows icon="keypad-outline" title={t('counter:pins.title')}>
        {activeStaff.map((staff) => (
          <ListRow
            key={staff.id}
            leading={<StaffAvatar staffId={staff.id} name={staff.name} />}
            title={staff.name}
            subtitle={translateEnum(t, 'roles', staff.role)}
            trailing={
              hasPin(staff) ? (
                <Pill tone="success" icon="checkmark" label={t('counter:pins.isSet')} />
              ) : (
                <Pill icon="add" label={t('counter:pins.set')} />
              )
            }
            onPress={() => setSelectedStaff(staff)}
          />
        ))}
      </SectionCard>
      {selectedStaff && (
        <PinSheet
          staff={selectedStaff}
          hasPin={hasPin(selectedStaff)}
          onClose={() => setSelectedStaff(null)}
        />
      )}
    </>
  );
}
