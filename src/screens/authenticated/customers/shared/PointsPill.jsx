import { Pill } from '../../../../components';
import { formatNumber } from '../../../../domain/money';

/** With `signed`, a positive `pointCount` is shown as a gain. */
export function PointsPill({ pointCount, signed }) {
  const sign = signed && pointCount > 0 ? '+' : '';

  return (
    <Pill
      icon="star"
      tone={pointCount < 0 ? 'danger' : 'warning'}
      label={`${sign}${formatNumber(pointCount)}`}
    />
  );
}
