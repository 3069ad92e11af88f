import { useTranslation } from '../i18n/useTranslation';
import { useAdapters } from './runtime';

const CODES_FIXED_IN_APP_SETTINGS = ['permission_denied', 'approximate_only'];

/** Returns a Notice action that opens the app's settings, or null if they cannot fix the error. */
export function useLocationSettingsAction(errorCode) {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();

  if (!CODES_FIXED_IN_APP_SETTINGS.includes(errorCode)) return null;
  return { label: t('openSettings'), onPress: () => systemSettings.openAppSettings() };
}
