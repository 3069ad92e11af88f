import { screen } from '@testing-library/react-native';

import { BRANCH } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { FeeRatesScreen } from '.';

/** Enters a QRIS fee of 0.3% beside the stored tax, and returns the device and the request's body. */
async function saveQrisFee(salesTaxPct) {
  const device = await renderScreen(FeeRatesScreen, {
    stubs: {
      'GET /fee-rates': { salesTaxPct, qrisFeePct: 0 },
      'PUT /fee-rates': ({ body }) => body,
    },
  });
  await screen.findByLabelText('QRIS fee');
  await fillFields({ 'QRIS fee': '0,3' });
  await pressButton('Save');
  await screen.findByText('Rates saved');
  return { ...device, body: device.server.getRequests('PUT /fee-rates')[0].body };
}

test('the first rates apply to all dates', async () => {
  const { body } = await saveQrisFee(0);

  expect(body).toEqual({ qrisFeePct: 0.3, effectiveFrom: null });
});

test('a later change applies from today', async () => {
  const { body, runtime } = await saveQrisFee(0.5);

  expect(body.effectiveFrom).toBe(runtime.clock.getToday(BRANCH.timeZone));
});

test('does not send the untouched rate', async () => {
  const { body } = await saveQrisFee(0.5);

  expect(Object.keys(body)).toEqual(['qrisFeePct', 'effectiveFrom']);
});
