import { Card, Column, Pill, Row, Text } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { translateEnum } from '../../../../domain/enums';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ProfileCard({ staff, email }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Row gap="md">
        <StaffAvatar staffId={staff.id} name={staff.name} size={56} />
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
