import { useState } from 'react';

import { Card, FieldFrame, ListRow } from '../../../../components';
import { useField } from '../../../../components/forms/useField';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { useStaffName } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { StaffSheet } from '../shared/StaffSheet';

export function PersonField({ control }) {
  const { t } = useTranslation('attendance');
  const { value, onChange, error } = useField({
    control,
    name: 'staffId',
    rules: { required: true },
  });
  const name = useStaffName(value);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame error={error}>
      <Card rows>
        <ListRow
          leading={name && <StaffAvatar staffId={value} name={name} />}
          icon={name ? undefined : 'person-outline'}
          title={name ?? t('person.choose')}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <StaffSheet
        visible={isOpen}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
