import { render, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { BarChart } from './BarChart';

const BARS = [
  { key: 'saturday', label: 'Sat', value: 900_000 },
  { key: 'sunday', label: 'Sun', value: 0 },
];

test('shows the value of the highest bar at first', () => {
  render(<BarChart bars={BARS} />);

  expect(screen.getByText('Sat · Rp900.000')).toBeOnTheScreen();
});

test('shows the value of a tapped bar', async () => {
  render(<BarChart bars={BARS} />);

  await pressButton(/Sun/);

  expect(screen.getByText('Sun · Rp0')).toBeOnTheScreen();
});
