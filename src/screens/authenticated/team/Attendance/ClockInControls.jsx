import { useNavigation } from '@react-navigation/native';

import { Button, Notice } from '../../../../components';
import { formatDistance } from '../../../../domain/team/distance';
import { useActiveBranch } from '../../../../hooks/branches';
import { usePermission } from '../../../../hooks/session';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ClockInErrorNotice } from './ClockInErrorNotice';
import { useClockIn } from './useClockIn';

function MissingLocationNotice({ branch }) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const canManageSettings = usePermission('manageSettings');
  const editAction = {
    label: t('noLocation.action'),
    onPress: () => navigation.navigate('BranchForm', { branchId: branch.id }),
  };

  return (
    <Notice
      tone="warning"
      icon="location-outline"
      title={t('noLocation.title', { branch: branch.name })}
      message={t('noLocation.message')}
      action={canManageSettings && editAction}
    />
  );
}

function NewDayNotice({ unclosedRecord }) {
  const { t } = useTranslation('attendance');
  const date = useDates().formatDate(unclosedRecord.businessDate, 'weekday');

  return (
    <Notice tone="warning" title={t('newDay.title', { date })} message={t('newDay.message')} />
  );
}

function ClockInNotice({ branch, rejection, unclosedRecord }) {
  const { t } = useTranslation('attendance');

  if (branch.lat === null) return <MissingLocationNotice branch={branch} />;
  if (rejection) return <ClockInErrorNotice rejection={rejection} branch={branch} />;
  if (unclosedRecord) return <NewDayNotice unclosedRecord={unclosedRecord} />;
  return (
    <Notice
      tone="primary"
      icon="location-outline"
      title={t('radius.title', {
        radius: formatDistance(branch.attendanceRadiusM),
        branch: branch.name,
      })}
      message={t('radius.message')}
    />
  );
}

export function ClockInControls({ unclosedRecord }) {
  const { t } = useTranslation('attendance');
  const branch = useActiveBranch();
  const { clockIn, rejection } = useClockIn(branch);

  return (
    <>
      <ClockInNotice branch={branch} rejection={rejection} unclosedRecord={unclosedRecord} />
      <Button
        icon="log-in-outline"
        label={t('clockIn')}
        disabled={branch.lat === null}
        onPress={clockIn}
      />
    </>
  );
}
