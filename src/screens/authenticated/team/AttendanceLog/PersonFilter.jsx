import { useState } from 'react';

import { Chip, Row } from '../../../../components';
import { useStaffName } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { StaffSheet } from '../shared/StaffSheet';

/** A null `staffId` means everyone. */
export function PersonFilter({ staffId, onChange }) {
  const { t } = useTranslation('attendance');
  const name = useStaffName(staffId) ?? t('person.everyone');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Row>
      <Chip
        icon={staffId ? 'person-outline' : 'people-outline'}
        label={name}
        accessibilityLabel={t('person.filter', { name })}
        selected={staffId !== null}
        onPress={() => setIsOpen(true)}
      />
      <StaffSheet
        visible={isOpen}
        extraOptions={[{ value: null, label: t('person.everyone'), icon: 'people-outline' }]}
        value={staffId}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Row>
  );
}
