import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../../i18n/useTranslation';
import { Button } from '../../atoms/Button/Button';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { TONE_ICONS } from '../Notice/Notice';
import { useStyles } from './styles';

/**
 * Drawn over the header, where it covers neither the footer action nor the keyboard. Taps pass
 * through it, except on Undo.
 */
export function Toast({ tone, icon = TONE_ICONS[tone], message, onUndo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.layer, { top: insets.top }]}>
      <Animated.View role="status" entering={FadeInUp} style={styles.toast}>
        <View style={styles.content}>
          <IconTile round icon={icon} tone={tone} size={36} />
          <Text weight="semiBold" color="title" style={styles.message}>
            {message}
          </Text>
        </View>
        {onUndo && <Button size="small" variant="soft" label={t('undo')} onPress={onUndo} />}
      </Animated.View>
    </View>
  );
}
