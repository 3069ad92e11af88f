import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/interactions';
import { buildDraft } from '../../../../test/payroll';
import { renderScreen } from '../../../../test/renderScreen';
import { TeamPayslipsFormScreen } from '.';

async function createDrafts(result) {
  const view = await renderScreen(TeamPayslipsFormScreen, {
    stubs: { 'POST /payslips/batch': { items: [], otherDrafts: [], ...result } },
  });
  await pressButton('Create drafts');
  return view;
}

test('closes once everyone has a draft', async () => {
  const { getCurrentRoute } = await createDrafts({ items: [buildDraft()] });

  await screen.findByText('1 draft is ready');
  expect(getCurrentRoute().name).toBe('Home');
});

test('says when nobody has unpaid earnings', async () => {
  await createDrafts();

  expect(await screen.findByText('Nothing is unpaid in this period.')).toBeOnTheScreen();
});

test('opens a draft that prevented a new one', async () => {
  const { getCurrentRoute } = await createDrafts({ otherDrafts: [buildDraft()] });

  await pressButton(/Agus/);

  expect(getCurrentRoute().params).toEqual({ payslipId: 'payslip-1' });
});
