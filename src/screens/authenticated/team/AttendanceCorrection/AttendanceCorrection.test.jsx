import { screen } from '@testing-library/react-native';

import { buildUnclosedAttendance } from '../../../../test/attendance';
import { createErrorResponse } from '../../../../test/builders';
import { chooseTime, fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { AttendanceCorrectionScreen } from '.';

const ROUTE = 'POST /attendance/:id/corrections';

function renderCorrection(record = buildUnclosedAttendance('missing_clock_out')) {
  return renderScreen(AttendanceCorrectionScreen, {
    params: { record },
    stubs: { [ROUTE]: record },
  });
}

async function saveWithReason() {
  await fillFields({ Reason: 'Phone died' });
  await pressButton('Save');
}

test("sends the chosen time in the branch's zone and the other time unchanged", async () => {
  const { server } = await renderCorrection();

  await chooseTime('Clock-out', '18:00');
  await saveWithReason();

  expect(server.getRequests(ROUTE)[0].body).toEqual({
    clockIn: '2025-03-03T01:51:20Z',
    clockOut: '2025-03-03T11:00:00.000Z',
    reason: 'Phone died',
  });
});

test('reads a clock-out before the clock-in as the next day', async () => {
  await renderCorrection();

  await chooseTime('Clock-out', '00:51');

  expect(screen.getByText('This clock-out falls on the next day.')).toBeOnTheScreen();
  expect(screen.getByText('16 h')).toBeOnTheScreen();
});

test('needs a reason', async () => {
  const { server } = await renderCorrection();
  await chooseTime('Clock-out', '18:00');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(server.getRequests(ROUTE)).toEqual([]);
});

test('leaves an open record open', async () => {
  const { server } = await renderCorrection(buildUnclosedAttendance('open'));

  await chooseTime('Clock-in', '08:00');
  await saveWithReason();

  expect(server.getRequests(ROUTE)[0].body).toMatchObject({
    clockIn: '2025-03-03T01:00:00.000Z',
    clockOut: null,
  });
});

test("shows the server's rejection of a time", async () => {
  const { server } = await renderCorrection();
  server.stubRoute(ROUTE, () => {
    throw createErrorResponse(422, 'future_clock_out', 'Rejected', {
      fields: { clockOut: 'In the future' },
    });
  });

  await chooseTime('Clock-out', '18:00');
  await saveWithReason();

  expect(await screen.findByText('In the future')).toBeOnTheScreen();
});
