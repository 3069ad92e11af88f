import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { DateRangeChips } from './DateRangeChips';

const TODAY = '2027-01-09';

async function renderChips() {
  const onChange = jest.fn();
  const value = { preset: 'today', from: TODAY, to: TODAY };
  await renderScreen(function RangeScreen() {
    return <DateRangeChips today={TODAY} value={value} onChange={onChange} />;
  });
  return onChange;
}

async function applyCustomDate(fieldLabel, isoDate) {
  await pressControl('radio', 'Custom');
  await pressButton(fieldLabel);
  await fillFields({ 'Picker value': isoDate });
  await pressButton(/confirm picker/i);
  await pressButton('Apply');
}

test('reports the range of a preset', async () => {
  const onChange = await renderChips();

  await pressControl('radio', '7 days');

  expect(onChange).toHaveBeenCalledWith({ preset: 'last7Days', from: '2027-01-03', to: TODAY });
});

test('reports a custom range', async () => {
  const onChange = await renderChips();

  await applyCustomDate('From', '2026-12-20');

  expect(onChange).toHaveBeenCalledWith({ preset: 'custom', from: '2026-12-20', to: TODAY });
});

test('reports the range of a shortcut in the sheet', async () => {
  const onChange = await renderChips();

  await pressControl('radio', 'Custom');
  await pressButton('Last month');

  expect(onChange).toHaveBeenCalledWith({ preset: 'custom', from: '2026-12-01', to: '2026-12-31' });
});

test('rejects a range that ends before it starts', async () => {
  await renderChips();

  await applyCustomDate('To', '2027-01-08');

  expect(screen.getByText('Choose a date on or after the start date.')).toBeOnTheScreen();
});

test('rejects a range of more than 1,096 days', async () => {
  await renderChips();

  await applyCustomDate('From', '2024-01-09');

  expect(screen.getByText('Choose at most 1.096 days.')).toBeOnTheScreen();
});
