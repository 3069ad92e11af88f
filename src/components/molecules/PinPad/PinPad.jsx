import { View } from 'react-native';

import { useTranslation } from '../../../i18n/useTranslation';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

const DIGIT_ROWS = ['123', '456', '789'];

/** A keypad that grows into the height that its parent has left. */
export function PinPad({ disabled, onDigitPress, onDeletePress }) {
  const { t } = useTranslation('counter');
  const styles = useStyles();

  function renderKey(digit) {
    return (
      <Touchable
        key={digit}
        repeatable
        disabled={disabled}
        onPress={() => onDigitPress(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="heading" style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderKey('0')}
        <Touchable
          repeatable
          accessibilityLabel={t('lock.deleteDigit')}
          disabled={disabled}
          onPress={() => onDeletePress()}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} color="title" />
        </Touchable>
      </View>
    </View>
  );
}
