import { screen } from '@testing-library/react-native';

import { BUSINESS } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { LoyaltyScreen } from '.';

function fillRules(pointsPerAmount, pointValue) {
  return fillFields({ 'Spend per point': pointsPerAmount, 'Value of a point': pointValue });
}

test('updates the example as the rules are typed', async () => {
  await renderScreen(LoyaltyScreen);

  await fillRules('30.000', '500');

  expect(screen.getByText('3 points')).toBeOnTheScreen();
  expect(screen.getByText('Rp1.500')).toBeOnTheScreen();
  expect(screen.getByText('1.5% of what they paid')).toBeOnTheScreen();
});

test.each([
  ['', '100', /^Enter both amounts/],
  ['0', '100', /^Customers earn no new points/],
  ['10000', '0', /cannot redeem them/],
  ['0', '0', /^Loyalty is off/],
  ['100', '10000', /not swapped/],
])('explains a spend of "%s" with a value of "%s"', async (spend, value, expectedText) => {
  await renderScreen(LoyaltyScreen);

  await fillRules(spend, value);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('saves the rules', async () => {
  const { server } = await renderScreen(LoyaltyScreen, { stubs: { 'PATCH /business': BUSINESS } });

  await fillRules('5.000', '200');
  await pressButton('Save');
  await screen.findByText('Loyalty rules saved');

  expect(server.getRequests('PATCH /business')[0].body).toEqual({
    pointsPerAmount: 5_000,
    pointValue: 200,
  });
});
