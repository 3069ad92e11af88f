import { useState } from 'react';

import { formatDateRange, getPresetRange } from '../../../domain/dates';
import { useTranslation } from '../../../i18n/useTranslation';
import { ChipRow } from '../ChipRow/ChipRow';
import { CustomRangeSheet } from './CustomRangeSheet';

const DEFAULT_PRESETS = ['today', 'last7Days', 'thisMonth'];

/** `value` is `{ preset, from, to }`, where `preset` is one of `presets` or 'custom'. */
export function DateRangeChips({ value, onChange, today, presets = DEFAULT_PRESETS }) {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const customLabel =
    value.preset === 'custom'
      ? formatDateRange(value.from, value.to, i18n.language, today)
      : t('dateRange.custom');
  const options = [
    ...presets.map((preset) => ({ value: preset, label: t(`dateRange.presets.${preset}`) })),
    { value: 'custom', label: customLabel, icon: 'calendar-outline' },
  ];

  function selectPreset(preset) {
    if (preset === 'custom') {
      setIsSheetOpen(true);
    } else {
      onChange({ preset, ...getPresetRange(preset, today) });
    }
  }

  function applyCustomRange(range) {
    setIsSheetOpen(false);
    onChange({ preset: 'custom', ...range });
  }

  return (
    <>
      <ChipRow options={options} value={value.preset} onChange={selectPreset} />
      {isSheetOpen && (
        <CustomRangeSheet
          initialRange={value}
          today={today}
          onApply={applyCustomRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
