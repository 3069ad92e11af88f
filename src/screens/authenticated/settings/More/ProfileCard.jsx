import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Pill, Row, Text } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { useStaffTones } from '../../../../hooks/staff';

export function ProfileCard({ staff, email }) {
  const { t } = useTranslation();
  const tones = useStaffTones();

  return (
    <Card>
      <Row gap="md">
        <IconTile name={staff.name} tone={tones[staff.id]} size={56} />
        <Column flex gap="xs">
          <Text variant="title">{staff.name}</Text>
          {Boolean(email) && <Text variant="meta">{email}</Text>}
          <Row>
            <Pill label={translateEnum(t, 'roles', staff.role)} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
