import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';

const NARROW_HEIGHT = 88;
const WIDE_HEIGHT = 220;
const DOT_RADIUS = 5;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/**
 * Draws `points` as a line that ends in a dot, over the dashed `referencePoints`. A point is
 * `{x, value}`, with `x` from 0 to 1. `labels` are spread evenly along the axis. A single
 * point makes no line, and gets no dot.
 */
export function TrendChart({ points, referencePoints, labels }) {
  const { colors, hasTwoColumns } = useTheme();
  const height = hasTwoColumns ? WIDE_HEIGHT : NARROW_HEIGHT;
  const [width, setWidth] = useState(0);
  const values = [...points, ...referencePoints].map((point) => point.value);
  const minValue = Math.min(0, ...values);
  const valueRange = Math.max(1, ...values) - minValue;

  function getPosition({ x, value }) {
    const y = 1 - (value - minValue) / valueRange;
    return [DOT_RADIUS + x * (width - 2 * DOT_RADIUS), DOT_RADIUS + y * (height - 2 * DOT_RADIUS)];
  }

  const formatPositions = (linePoints) => linePoints.map(getPosition).join(' ');
  const lastPoint = points.at(-1);
  const [dotX, dotY] = getPosition(lastPoint);
  const areaPoints = [{ ...points[0], value: 0 }, ...points, { ...lastPoint, value: 0 }];

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={height}>
        <Polygon points={formatPositions(areaPoints)} fill={colors.primarySoft} />
        <Polyline
          {...LINE_PROPS}
          points={formatPositions(referencePoints)}
          stroke={colors.inputBorder}
          strokeWidth={1.5}
          strokeDasharray="3 5"
        />
        <Polyline
          {...LINE_PROPS}
          points={formatPositions(points)}
          stroke={colors.primary}
          strokeWidth={3}
        />
        {points.length > 1 && <Circle cx={dotX} cy={dotY} r={DOT_RADIUS} fill={colors.primary} />}
      </Svg>
      <Row justify="space-between">
        {labels.map((label) => (
          <Text key={label} variant="caption" weight="medium">
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}
