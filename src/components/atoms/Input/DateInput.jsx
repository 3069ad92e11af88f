import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate, ISO_DATE_PATTERN, TIME_PATTERN } from '../../../domain/dates';
import { useAdapters } from '../../../hooks/runtime';
import { useTranslation } from '../../../i18n/useTranslation';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { acceptTap } from '../Touchable/tapFilter';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const MODES = {
  date: { icon: 'calendar-outline', pattern: ISO_DATE_PATTERN, formatValue: formatDate },
  time: { icon: 'time-outline', pattern: TIME_PATTERN, formatValue: (time) => time },
};

/** `value` is an ISO date, or 'HH:mm' in the time mode, so the phone's time zone never shifts it. */
export function DateInput({
  mode = 'date',
  value,
  onChange,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  invalid,
}) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, pattern, formatValue } = MODES[mode];
  const text = value ? formatValue(value, i18n.language) : t('choose');

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(date) {
    setIsOpen(false);
    onChange(format(date, pattern));
  }

  function handleCancel(event) {
    if (acceptTap(event)) setIsOpen(false);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        aria-valuetext={text}
        onPress={openPicker}
        style={[styles.frame, invalid && styles.invalid]}
      >
        <Icon name={icon} color="textSecondary" />
        <Text flex weight="medium" color={value ? 'title' : 'textSecondary'}>
          {text}
        </Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          // oxlint-disable-next-line react/purity -- The picker mounts anew each time it opens.
          value={value ? parse(value, pattern, new Date()) : new Date()}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          onConfirm={handleConfirm}
          onCancel={handleCancel}
        />
      )}
    </>
  );
}
