import { act, screen } from '@testing-library/react-native';

import { BARBER } from '../../../../test/builders';
import { buildTicket, SECOND_BARBER } from '../../../../test/queue';
import { renderApp } from '../../../../test/renderApp';

const NOTICE = 'Your ticket 7 was called · Yoga';

async function renderAccountScreen(ticketFields) {
  const ticket = buildTicket({ number: 7, name: 'Yoga', barberId: BARBER.id, ...ticketFields });
  const { adapters, server, sync } = await renderApp({
    role: 'barber',
    route: { name: 'Account' },
    records: { queue: [ticket] },
  });

  return {
    sync,
    callTicket: () => server.saveRecord('queue', { ...ticket, status: 'called' }),
    emitSocketMessage: () =>
      act(async () => adapters.webSockets.at(-1).receive({ type: 'changed' })),
    emitPushMessage: () =>
      act(async () => adapters.push.emitQueueCall({ ticketId: ticket.id, number: 7 })),
    countHaptics: () => adapters.haptics.signals.filter((signal) => signal === 'success').length,
  };
}

test('announces a call that the socket reports, with a haptic', async () => {
  const { callTicket, emitSocketMessage, countHaptics } = await renderAccountScreen();

  callTicket();
  await emitSocketMessage();

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  expect(countHaptics()).toBe(1);
});

test('announces a call that only a push message reports', async () => {
  const { emitPushMessage } = await renderAccountScreen();

  await emitPushMessage();

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('announces a call once when a push message and a pull both report it', async () => {
  const { callTicket, emitPushMessage, sync, countHaptics } = await renderAccountScreen();

  callTicket();
  await emitPushMessage();
  await sync();

  expect(countHaptics()).toBe(1);
});

test("ignores the call of another barber's ticket", async () => {
  const { callTicket, emitPushMessage, sync, countHaptics } = await renderAccountScreen({
    barberId: SECOND_BARBER.id,
  });

  callTicket();
  await emitPushMessage();
  await sync();

  expect(countHaptics()).toBe(0);
});

test('does not announce an earlier call when the app starts', async () => {
  const { countHaptics } = await renderAccountScreen({ status: 'called' });

  expect(countHaptics()).toBe(0);
});
