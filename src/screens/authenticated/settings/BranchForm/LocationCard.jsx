import { useWatch } from 'react-hook-form';

import { FormCard, IntegerField, TextField } from '../../../../components';
import { LIMITS } from '../../../../domain/limits';
import {
  containsLink,
  formatCoordinates,
  parseCoordinates,
} from '../../../../domain/settings/coordinates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { LocationButton } from './LocationButton';

const RADIUS_RULES = {
  required: true,
  min: LIMITS.minAttendanceRadiusM,
  max: LIMITS.maxAttendanceRadiusM,
};

export function LocationCard({ form: { control, setValue }, onSubmit }) {
  const { t } = useTranslation('branches');
  const coordinates = parseCoordinates(useWatch({ control, name: 'coordinates' }));
  const hint = coordinates
    ? t('location.parsed', { latitude: coordinates.lat, longitude: coordinates.lng })
    : t('location.hint');

  function validateCoordinates(text) {
    if (text.trim() === '' || parseCoordinates(text)) return true;
    return t(containsLink(text) ? 'location.linkWithoutCoordinates' : 'location.unreadable');
  }

  function handleLocate(position) {
    setValue('coordinates', formatCoordinates(position), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormCard icon="location-outline" title={t('location.title')}>
      <LocationButton onLocate={handleLocate} />
      <TextField
        control={control}
        name="coordinates"
        label={t('location.coordinates')}
        placeholder={t('location.placeholder')}
        hint={hint}
        icon="navigate-outline"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        rules={{ validate: validateCoordinates }}
      />
      <IntegerField
        control={control}
        name="attendanceRadiusM"
        label={t('location.radius')}
        hint={t('location.radiusHint')}
        icon="radio-outline"
        suffix="m"
        rules={RADIUS_RULES}
        onSubmit={onSubmit}
      />
    </FormCard>
  );
}
