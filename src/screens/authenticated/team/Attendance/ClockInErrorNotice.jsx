import { DeviceError } from '../../../../adapters/DeviceError';
import { Notice } from '../../../../components';
import { formatDistance } from '../../../../domain/team/distance';
import { useLocationSettingsAction } from '../../../../hooks/useLocationSettingsAction';
import { getErrorMessage } from '../../../../i18n/errorMessages';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ClockInErrorNotice({ rejection: { distanceM, error }, branch }) {
  const { t } = useTranslation('attendance');
  const settingsAction = useLocationSettingsAction(error?.code);

  if (error instanceof DeviceError) {
    return (
      <Notice
        tone="danger"
        icon="navigate-outline"
        title={t(`locationErrors.${error.code}.title`)}
        message={t(`locationErrors.${error.code}.message`)}
        action={settingsAction}
      />
    );
  }
  if (error) return <Notice tone="danger" message={getErrorMessage(error, t)} />;
  return (
    <Notice
      tone="danger"
      icon="location-outline"
      title={t('tooFar.title', { distance: formatDistance(distanceM), branch: branch.name })}
      message={t('tooFar.message', { radius: formatDistance(branch.attendanceRadiusM) })}
    />
  );
}
