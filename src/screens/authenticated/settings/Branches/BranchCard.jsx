import { Card, Column, Divider, Icon, IconTile, Pill, Row, Text } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { listAssignedStaff } from '../../../../domain/team/staffBranches';
import { formatTimeZone } from '../../../../domain/timeZones';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';

function BranchPills({ branch }) {
  const { t } = useTranslation('branches');
  const staffCount = listAssignedStaff(useStaffList(), branch.id).length;
  const radius = formatNumber(branch.attendanceRadiusM);

  return (
    <Row wrap>
      <Pill tone="neutral" icon="time-outline" label={formatTimeZone(branch.timeZone)} />
      <Pill tone="neutral" icon="people-outline" label={t('card.staff', { count: staffCount })} />
      {branch.lat === null ? (
        <Pill tone="warning" icon="warning-outline" label={t('card.noLocation')} />
      ) : (
        <Pill tone="success" icon="location-outline" label={t('card.radius', { radius })} />
      )}
    </Row>
  );
}

export function BranchCard({ branch, onPress }) {
  const { t } = useTranslation('branches');

  return (
    <Card onPress={onPress}>
      <Column>
        <Row gap="md">
          <IconTile number={branch.code} tone={branch.archived ? 'neutral' : 'primary'} size={46} />
          <Column flex gap="xs">
            <Text variant="label">{branch.name}</Text>
            <Text variant="meta" numberOfLines={2}>
              {branch.address || t('card.noAddress')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
        {!branch.archived && (
          <>
            <Divider />
            <BranchPills branch={branch} />
          </>
        )}
      </Column>
    </Card>
  );
}
