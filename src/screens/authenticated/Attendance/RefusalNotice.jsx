import { useTranslation } from 'react-i18next';

import { DeviceError } from '../../../adapters/DeviceError';
import { Notice } from '../../../components';
import { formatDistance } from '../../../domain/distance';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useAdapters } from '../../../runtime/RuntimeContext';

const CODES_FIXED_IN_APP_SETTINGS = ['permission_denied', 'approximate_only'];

export function RefusalNotice({ refusal: { distanceM, error }, branch }) {
  const { t } = useTranslation('attendance');
  const { systemSettings } = useAdapters();

  if (error instanceof DeviceError) {
    const settingsAction = {
      label: t('common:openSettings'),
      onPress: () => systemSettings.openAppSettings(),
    };
    return (
      <Notice
        tone="danger"
        icon="navigate-outline"
        title={t(`locationErrors.${error.code}.title`)}
        message={t(`locationErrors.${error.code}.message`)}
        action={CODES_FIXED_IN_APP_SETTINGS.includes(error.code) && settingsAction}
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
