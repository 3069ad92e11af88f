import { View } from 'react-native';

import { Pill } from '../../../../components';
import { calculateChangePercent } from '../../../../domain/reports/reports';
import { useTranslation } from '../../../../i18n/useTranslation';

const TRENDS_BY_SIGN = {
  1: { name: 'up', icon: 'trending-up', tone: 'success' },
  0: { name: 'flat', icon: 'remove', tone: 'neutral' },
  [-1]: { name: 'down', icon: 'trending-down', tone: 'danger' },
};

// With a thousands separator, "1.140%" would read as a decimal fraction.
const MAX_PERCENT = 999;

/** `neutral` is for a figure whose rise is neither good nor bad. */
export function ChangePill({ value, previousValue, neutral }) {
  const { t } = useTranslation('reports');
  const changePercent = calculateChangePercent(value, previousValue);
  if (changePercent === null) return null;

  const trend = TRENDS_BY_SIGN[Math.sign(changePercent)];
  const percent = changePercent > MAX_PERCENT ? `>${MAX_PERCENT}%` : `${Math.abs(changePercent)}%`;
  return (
    <View accessible accessibilityLabel={t(`change.${trend.name}`, { percent })}>
      <Pill label={percent} icon={trend.icon} tone={neutral ? 'neutral' : trend.tone} />
    </View>
  );
}
