import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components';
import { formatDistance } from '../../../domain/distance';
import { useActiveBranch, useCurrentStaff } from '../../../stores/sessionHooks';
import { RefusalNotice } from './RefusalNotice';
import { useClockIn } from './useClockIn';

function MissingLocationNotice({ branch }) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const isAdmin = useCurrentStaff().role === 'admin';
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
      action={isAdmin && editAction}
    />
  );
}

function ClockInNotice({ branch, refusal }) {
  const { t } = useTranslation('attendance');

  if (branch.lat === null) return <MissingLocationNotice branch={branch} />;
  if (refusal) return <RefusalNotice refusal={refusal} branch={branch} />;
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

export function ClockInControls({ isOnline }) {
  const { t } = useTranslation('attendance');
  const branch = useActiveBranch();
  const { clockIn, refusal } = useClockIn(branch);

  return (
    <>
      {isOnline && <ClockInNotice branch={branch} refusal={refusal} />}
      <Button
        icon="log-in-outline"
        label={t('clockIn')}
        disabled={!isOnline || branch.lat === null}
        onPress={clockIn}
      />
    </>
  );
}
