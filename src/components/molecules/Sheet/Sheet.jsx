import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../../i18n/useTranslation';
import { Column } from '../../atoms/Column/Column';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { Overlay } from '../Overlay/Overlay';
import { OverlayScrollView } from '../Overlay/OverlayScrollView';
import { useStyles } from './styles';
import { useSheetMotion } from './useSheetMotion';

function SheetPanel({ title, subtitle, onClose, toolbar, footer, scroll = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, motionStyle } = useSheetMotion(onClose);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[styles.sheet, !scroll && styles.tall, { paddingBottom: insets.bottom }, motionStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Row gap="md">
            <Column flex gap="none">
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
              {Boolean(subtitle) && <Text variant="meta">{subtitle}</Text>}
            </Column>
            <IconButton
              icon="close"
              tone="neutral"
              accessibilityLabel={t('close')}
              onPress={() => onClose()}
            />
          </Row>
        </View>
      </GestureDetector>
      {toolbar && <Column style={styles.toolbar}>{toolbar}</Column>}
      {scroll ? (
        <OverlayScrollView contentStyle={styles.content}>{children}</OverlayScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </Animated.View>
  );
}

/** A bottom sheet as tall as its content. With `scroll={false}` it has a fixed height, for a List. */
export function Sheet({ visible = true, ...panelProps }) {
  if (!visible) {
    return null;
  }
  return (
    <Overlay position="bottom" onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
