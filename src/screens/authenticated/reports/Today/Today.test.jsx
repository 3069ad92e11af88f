import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { buildActivityEvent, buildToday } from '../../../../test/reports';
import { ReportsScreen } from '../Reports';

function renderToday(response = buildToday()) {
  return renderScreen(ReportsScreen, { stubs: { 'GET /reports/today': response } });
}

test('compares the sales so far with the same weekday and time', async () => {
  await renderToday();

  expect(await screen.findByText('Net sales until 15:00 · 8 receipts')).toBeOnTheScreen();
  expect(screen.getByText('Last Saturday by now: Rp500.000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Up 12% from the previous period')).toBeOnTheScreen();
});

test('a branch opens who is in', async () => {
  await renderToday();

  await pressButton(/1 barber in · 2 waiting/);

  expect(screen.getByText('Dimas')).toBeOnTheScreen();
});

test("an old sync replaces the branch's status", async () => {
  await renderToday(buildToday({ branch: { isSyncOld: true } }));

  expect(await screen.findByText(/^Last synced .*13:40$/)).toBeOnTheScreen();
  expect(screen.queryByText(/2 waiting/)).toBeNull();
});

test('says so when nothing needs a look', async () => {
  await renderToday();

  expect(await screen.findByText('Nothing needs a look')).toBeOnTheScreen();
});

test('See all opens the flagged activity', async () => {
  const today = buildToday({ flagCount: 5, latestFlags: [buildActivityEvent()] });
  const { navigationRef } = await renderToday(today);

  await pressButton('See all');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Activity',
    params: { flaggedOnly: true },
  });
});

test('offers Retry when the day cannot be loaded', async () => {
  await renderToday(createErrorResponse(403, 'forbidden', 'Not allowed.'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
