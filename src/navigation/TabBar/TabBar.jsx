import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, Icon, Text, Touchable } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { useTheme } from '../../theme';
import { useStyles } from './styles';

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

/** As in each platform's own tab bar, a press ripples on Android and only selects on iOS. */
const RIPPLE = { borderless: true, radius: 32, alpha: 0.2 };

const LABEL_FONT_SIZE = 11;
const MAX_LABEL_SCALE = 1.3;
/** A label's average character, with its share of the space between tabs, in font sizes. */
const CHARACTER_WIDTH_EM = 0.72;

/** Follows the system's font scale, up to the size at which all `labels` fit in `width`. */
function calculateLabelFontSize(labels, { width, fontScale }) {
  const maxFontSize = width / (labels.join('').length * CHARACTER_WIDTH_EM);
  return Math.min(LABEL_FONT_SIZE * Math.min(fontScale, MAX_LABEL_SCALE), maxFontSize);
}

/** React Compiler caches a mapped list as a whole, so `memo` skips the tabs that a switch leaves. */
const Tab = memo(function Tab({
  name,
  label,
  accessibilityLabel,
  badgeCount,
  fontSize,
  isActive,
  navigation,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isActive ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      accessibilityLabel={accessibilityLabel}
      android_ripple={{ ...RIPPLE, color: colors.primary }}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <View>
        <Icon
          name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          color={color}
        />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        color={color}
        allowFontScaling={false}
        style={[styles.label, { fontSize }]}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** A hook of its own, so that a switch of tabs translates nothing. */
function useLabels(routeNames) {
  const { t } = useTranslation();
  return routeNames.map((name) => t(`tabs.${name}`));
}

export function TabBar({ state, descriptors, navigation, onHeightChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowDimensions = useWindowDimensions();
  const labels = useLabels(state.routeNames);
  const fontSize = calculateLabelFontSize(labels, windowDimensions);

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const label = labels[index];
          const badgeCount = descriptors[key].options.tabBarBadge;
          return (
            <Tab
              key={key}
              name={name}
              label={label}
              accessibilityLabel={badgeCount ? t('tabWithBadge', { label, badgeCount }) : label}
              badgeCount={badgeCount}
              fontSize={fontSize}
              isActive={index === state.index}
              navigation={navigation}
            />
          );
        })}
      </View>
    </View>
  );
}
