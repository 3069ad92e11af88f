import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { TONE_ICONS } from '../Notice/Notice';
import { useStyles } from './styles';

/** Drawn over the header, where it covers neither the footer action nor the keyboard. */
export function Toast({ tone, message }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.layer, { top: insets.top }]}>
      <Animated.View role="status" entering={FadeInUp} style={styles.toast}>
        <IconTile round icon={TONE_ICONS[tone]} tone={tone} size={36} />
        <Text weight="semiBold" color="title" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}
