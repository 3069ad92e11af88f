import { screen } from '@testing-library/react-native';

import { buildAttendance } from '../../../../test/attendance';
import { BARBER, BRANCH, buildBranch, createErrorResponse } from '../../../../test/builders';
import { chooseTime, fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { AttendanceFormScreen } from '.';

const ROUTE = 'POST /attendance';
const DENPASAR = buildBranch({ name: 'Denpasar', code: 'B2', timeZone: 'Asia/Makassar' });

function renderForm({ staffId = BARBER.id, response = buildAttendance() }) {
  return renderScreen(AttendanceFormScreen, {
    params: { staffId, branchId: DENPASAR.id },
    records: { branches: [BRANCH, DENPASAR] },
    stubs: { [ROUTE]: response },
    prepare: ({ runtime }) => runtime.sessionActions.selectBranch(BRANCH.id),
  });
}

async function saveDay() {
  await chooseTime('Date', '2025-03-03');
  await chooseTime('Clock-in', '09:00');
  await chooseTime('Clock-out', '17:00');
  await fillFields({ Reason: 'Phone died' });
  await pressButton('Save');
}

test("sends the chosen person, with the times in the chosen branch's zone", async () => {
  const { server } = await renderForm({ staffId: null });
  await pressButton(/Choose a person/);
  await pressControl('radio', /Agus/);

  await saveDay();

  expect(server.getRequests(ROUTE)[0].body).toEqual({
    id: expect.any(String),
    staffId: BARBER.id,
    branchId: DENPASAR.id,
    clockIn: '2025-03-03T01:00:00.000Z',
    clockOut: '2025-03-03T09:00:00.000Z',
    reason: 'Phone died',
  });
});

test('sends nothing without a person', async () => {
  const { server } = await renderForm({ staffId: null });

  await saveDay();

  expect(server.getRequests(ROUTE)).toEqual([]);
});

test('keeps the form open when the day overlaps another record', async () => {
  await renderForm({ response: createErrorResponse(409, 'attendance_overlap', 'Times overlap.') });

  await saveDay();

  expect(await screen.findByText('Times overlap.')).toBeOnTheScreen();
  expect(screen.getByText('8 h')).toBeOnTheScreen();
});

test("names another branch's zone beneath the times", async () => {
  await renderForm({});

  expect(screen.getByText('Times are in WITA, the branch’s time zone.')).toBeOnTheScreen();
});
