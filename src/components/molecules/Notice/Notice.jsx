import { View } from 'react-native';

import { preventReceiptNumberBreaks } from '../../../domain/text';
import { useTheme } from '../../../theme';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

export const TONE_ICONS = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Notice({ tone = 'info', icon = TONE_ICONS[tone], title, message, action }) {
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={title ? 24 : 20} color={tone} />
      <View style={styles.content}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {Boolean(title) && (
            <Text variant="meta" weight="bold" color={tone}>
              {preventReceiptNumberBreaks(title)}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="meta" weight="medium" color={tone}>
              {preventReceiptNumberBreaks(message)}
            </Text>
          )}
        </View>
        {action && (
          <Touchable
            disabled={action.disabled}
            hitSlop={14}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="meta" weight="extraBold" color={tone}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
