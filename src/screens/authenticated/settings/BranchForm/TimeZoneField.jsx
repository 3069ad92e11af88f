import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { ChipRow, FieldFrame, OptionSheet } from '../../../../components';
import { formatTime } from '../../../../domain/dates';
import { joinDetails } from '../../../../domain/text';
import {
  formatTimeZone,
  INDONESIAN_TIME_ZONES,
  NEARBY_TIME_ZONES,
} from '../../../../domain/timeZones';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';

const OTHER = 'other';

const isIndonesian = (timeZone) => INDONESIAN_TIME_ZONES.includes(timeZone);
const createOption = (timeZone) => ({ value: timeZone, label: formatTimeZone(timeZone) });

function listOtherTimeZones(selectedTimeZone) {
  const timeZones = new Set([...NEARBY_TIME_ZONES, selectedTimeZone, getCalendars()[0].timeZone]);
  return [...timeZones].filter((timeZone) => timeZone && !isIndonesian(timeZone));
}

export function TimeZoneField({ control }) {
  const { t } = useTranslation('branches');
  const now = useNow();
  const { value, onChange } = useController({ control, name: 'timeZone' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherLabel = isIndonesian(value) ? t('timeZone.other') : formatTimeZone(value);

  function describeTimeZone(timeZone) {
    return joinDetails([
      t('timeZone.now', { time: formatTime(now, timeZone) }),
      isIndonesian(timeZone) && t(`timeZone.regions.${formatTimeZone(timeZone)}`),
    ]);
  }

  return (
    <FieldFrame label={t('timeZone.label')} hint={describeTimeZone(value)}>
      <ChipRow
        wrap
        options={[...INDONESIAN_TIME_ZONES.map(createOption), { value: OTHER, label: otherLabel }]}
        value={isIndonesian(value) ? value : OTHER}
        onChange={(choice) => (choice === OTHER ? setIsSheetOpen(true) : onChange(choice))}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('timeZone.label')}
          options={listOtherTimeZones(value).map((timeZone) => ({
            ...createOption(timeZone),
            subtitle: describeTimeZone(timeZone),
          }))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
