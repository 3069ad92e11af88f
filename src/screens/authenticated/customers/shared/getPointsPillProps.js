import { formatNumber } from '../../../../domain/money';

/** With `signed`, a positive `pointCount` is shown as a gain. */
export function getPointsPillProps(pointCount, { signed } = {}) {
  const sign = signed && pointCount > 0 ? '+' : '';
  return {
    icon: 'star',
    tone: pointCount < 0 ? 'danger' : 'warning',
    label: `${sign}${formatNumber(pointCount)}`,
  };
}
