import { useState } from 'react';
import { View } from 'react-native';

import { Column, PinPad, Text } from '../../components';
import { MAX_PIN_ATTEMPT_COUNT, PIN_LENGTH } from '../../domain/team/pins';
import { useCounterActions, usePinFailures } from '../../hooks/devices';
import { useAdapters } from '../../hooks/runtime';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

function formatCountdown(durationMs) {
  const seconds = Math.ceil(durationMs / 1_000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function describeFailures({ failureCount, lockoutMs }, t) {
  if (lockoutMs > 0) return t('lock.lockedOut', { time: formatCountdown(lockoutMs) });
  if (failureCount === 0) return '';
  if (failureCount >= MAX_PIN_ATTEMPT_COUNT) return t('lock.lastAttempt');
  return t('lock.wrongPin', { count: MAX_PIN_ATTEMPT_COUNT - failureCount });
}

/** The keypad is disabled while `operator` is undefined or locked out. */
export function PinEntry({ operator }) {
  const { t } = useTranslation('counter');
  const styles = useStyles();
  const { haptics } = useAdapters();
  const { unlockCounter } = useCounterActions();
  const failures = usePinFailures(operator);
  const [pin, setPin] = useState('');

  async function appendDigit(digit) {
    const nextPin = pin + digit;
    const isComplete = nextPin.length === PIN_LENGTH;
    haptics.signalSelection();
    setPin(isComplete ? '' : nextPin);
    if (isComplete && !(await unlockCounter(operator, nextPin))) haptics.signalError();
  }

  return (
    <>
      <Column gap="sm" align="center">
        <Text variant="title" align="center" numberOfLines={2}>
          {operator ? t('lock.enterPin', { name: operator.name }) : t('lock.tapName')}
        </Text>
        <View
          accessible
          accessibilityLabel={t('lock.progress', { entered: pin.length, total: PIN_LENGTH })}
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </View>
        <Text
          aria-live="polite"
          variant="meta"
          weight="semiBold"
          color="danger"
          style={styles.failure}
        >
          {describeFailures(failures, t)}
        </Text>
      </Column>
      <PinPad
        disabled={!operator || failures.lockoutMs > 0}
        onDigitPress={appendDigit}
        onDeletePress={() => setPin(pin.slice(0, -1))}
      />
    </>
  );
}
