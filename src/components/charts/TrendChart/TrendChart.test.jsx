import { render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { TrendChart } from './TrendChart';

const START = { x: 0, value: 0 };
const END = { x: 0.5, value: 80_000 };

test.each([
  ['no dot for a single point', [START], 0],
  ['a dot at the end of a line', [START, END], 1],
])('draws %s', (_description, points, expectedDotCount) => {
  render(<TrendChart points={points} referencePoints={[]} labels={[]} />);

  expect(screen.UNSAFE_queryAllByType(Circle)).toHaveLength(expectedDotCount);
});
