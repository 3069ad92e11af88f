import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../atoms/Column/Column';
import { RefreshControl } from '../../atoms/RefreshControl/RefreshControl';
import { ScreenToolbar } from './ScreenToolbar';
import { useStyles } from './styles';
import { TabBarHeightContext } from './TabBarHeightContext';

/** The distance kept beneath the caret, so that the field's error is visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;

/** A toolbar, the content, and a footer above the keyboard. */
export function ScreenBody({ toolbar, footer, scroll = true, fullWidth, refresh, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(TabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const column = !fullWidth && styles.column;

  return (
    <>
      <View
        style={[
          styles.body,
          { paddingLeft: insets.left, paddingRight: insets.right },
          !footer && { paddingBottom: bottomInset },
        ]}
      >
        {toolbar && <ScreenToolbar style={column}>{toolbar}</ScreenToolbar>}
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={FOCUSED_FIELD_MARGIN + (footer ? footerHeight : 0)}
            keyboardShouldPersistTaps="handled"
            refreshControl={refresh && <RefreshControl {...refresh} />}
            contentContainerStyle={styles.scrollContent}
          >
            <Column style={[styles.content, column]}>{children}</Column>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.body, column]}>{children}</View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <Column
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footerContent, styles.column]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </>
  );
}
