import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '../../components';
import { BAR_PADDING, TAB_PADDING, useStyles } from './styles';

const TAB_ICONS = {
  Pos: 'grid',
  Queue: 'ticket',
  Customers: 'people',
  Shift: 'wallet',
  Reports: 'bar-chart',
  Settings: 'settings',
  More: 'ellipsis-horizontal-circle',
  Attendance: 'time',
  MyCommission: 'cash',
};

const MAX_LABEL_SCALE = 1.3;
/** An upper bound for the average character width of a tab label at font scale 1. */
const CHARACTER_WIDTH = 6.8;

function canFitLabels(labels, { width, fontScale }) {
  const characterCount = Math.max(...labels.map((label) => label.length));
  const labelWidth = characterCount * CHARACTER_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE);
  return (labelWidth + 2 * TAB_PADDING) * labels.length <= width - 2 * BAR_PADDING;
}

/** Where the labels do not all fit, only the active tab shows its label. None is ever truncated. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const labels = state.routes.map((route) => t(`tabs.${route.name}`));
  const showsAllLabels = canFitLabels(labels, useWindowDimensions());

  function renderTab(route, index) {
    const isActive = index === state.index;
    const color = isActive ? 'primary' : 'textSecondary';
    const badgeCount = descriptors[route.key].options.tabBarBadge;
    const label = labels[index];

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isActive}
        accessibilityLabel={badgeCount ? t('tabWithBadge', { label, badgeCount }) : label}
        onPress={() => navigation.navigate(route.name)}
        style={[
          styles.tab,
          isActive && styles.activeTab,
          isActive && !showsAllLabels ? styles.contentWidth : styles.equalWidth,
        ]}
      >
        <View>
          <Icon
            name={isActive ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={22}
            color={color}
          />
          <Badge count={badgeCount} style={styles.badge} />
        </View>
        {(showsAllLabels || isActive) && (
          <Text
            variant="caption"
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {label}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
}
