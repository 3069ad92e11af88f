import { BUSINESS } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { FlagLimitsScreen } from '.';

test('sends only the limit that changed', async () => {
  const { server } = await renderScreen(FlagLimitsScreen, {
    stubs: { 'PATCH /business': BUSINESS },
  });

  await fillFields({ 'Discount limit': '30' });
  await pressButton('Save');

  expect(server.getRequests('PATCH /business')[0].body).toEqual({ discountLimitPct: 30 });
});
