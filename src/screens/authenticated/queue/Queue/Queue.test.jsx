import { screen } from '@testing-library/react-native';

import { buildOpenRecord } from '../../../../test/attendance';
import { BARBER, CASHIER, createErrorResponse } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { buildTicket, SECOND_BARBER, STAFF_WITH_TWO_BARBERS } from '../../../../test/queue';
import { renderScreen } from '../../../../test/renderScreen';
import { HAIRCUT, OPEN_SHIFT, recordSale } from '../../../../test/sales';
import { QueueScreen } from '.';

function renderQueue(queue, { records, stubs, ...options } = {}) {
  return renderScreen(QueueScreen, {
    name: 'Queue',
    role: 'cashier',
    records: { queue, services: [HAIRCUT], shifts: [OPEN_SHIFT], ...records },
    stubs,
    ...options,
  });
}

function getSentChanges(server) {
  return server.getRequests('POST /queue/:id/changes').map((request) => request.body);
}

function buildServedTicket(fields) {
  return buildTicket({
    status: 'in_service',
    barberId: BARBER.id,
    serviceIds: [HAIRCUT.id],
    ...fields,
  });
}

describe('the list', () => {
  test('offers to add a ticket when it is empty', async () => {
    const { getCurrentRoute } = await renderQueue([]);

    await pressButton('Add to queue');

    expect(getCurrentRoute().name).toBe('QueueTicketForm');
  });

  test('has a section per status, the most advanced first', async () => {
    await renderQueue(
      ['waiting', 'waiting', 'called', 'in_service'].map((status) => buildTicket({ status })),
    );

    const labels = screen
      .getAllByRole('heading', { name: / · / })
      .map((label) => label.props.children);
    expect(labels).toEqual(['In service · 1', 'Called · 1', 'Waiting · 2']);
  });

  test('estimates waits from the barbers who are clocked in', async () => {
    await renderQueue([buildTicket(), buildTicket({ number: 2 })], {
      records: {
        staff: STAFF_WITH_TWO_BARBERS,
        openAttendance: [buildOpenRecord({ clockIn: null })],
      },
    });

    expect(await screen.findByText('Any barber · ~30 min')).toBeOnTheScreen();
  });

  test('estimates waits without a barber who has the day off', async () => {
    const absentBarber = { ...SECOND_BARBER, daysOff: [1, 2, 3, 4, 5, 6, 7] };

    await renderQueue([buildTicket(), buildTicket({ number: 2 })], {
      records: { staff: [CASHIER, BARBER, absentBarber] },
    });

    expect(await screen.findByText('Any barber · ~30 min')).toBeOnTheScreen();
  });

  test('shows finished tickets only on request', async () => {
    await renderQueue([buildTicket({ name: 'Yoga', status: 'done' })]);
    expect(screen.queryByText('Yoga')).toBeNull();

    await pressButton('Show done and cancelled (1)');

    expect(screen.getByText('Yoga')).toBeOnTheScreen();
  });
});

describe('a ticket', () => {
  test('moves to Called after Call', async () => {
    await renderQueue([buildTicket()]);

    await pressButton('Call, ticket 1');

    expect(await screen.findByText('Called · 1')).toBeOnTheScreen();
  });

  test('for any barber asks who takes it at Start', async () => {
    const { server } = await renderQueue([buildTicket({ status: 'called' })], {
      records: { staff: STAFF_WITH_TWO_BARBERS },
    });

    await pressButton('Start, ticket 1');
    await pressButton(/Rizky/);

    expect(getSentChanges(server)).toMatchObject([
      { status: 'in_service', barberId: SECOND_BARBER.id },
    ]);
  });

  test('for any barber starts with the only barber', async () => {
    const { server } = await renderQueue([buildTicket({ status: 'called' })]);

    await pressButton('Start, ticket 1');

    expect(getSentChanges(server)).toMatchObject([{ status: 'in_service', barberId: BARBER.id }]);
  });

  test('shows its new barber after a change', async () => {
    await renderQueue([buildTicket({ name: 'Yoga' })]);

    await pressButton(/Yoga/);
    await pressButton(/Change barber/);
    await pressControl('radio', /Agus/);

    expect(await screen.findByText('Agus · No wait')).toBeOnTheScreen();
  });

  test.each([
    [/Cancel ticket/, 'Cancel ticket', 'cancelled'],
    [/Finish without a sale/, 'Finish', 'done'],
  ])('ends through %s and its confirmation', async (actionName, confirmLabel, status) => {
    const { server } = await renderQueue([buildServedTicket({ name: 'Yoga' })]);

    await pressButton(/Yoga/);
    await pressButton(actionName);
    await pressControl('radio', 'Free redo');
    await pressButton(confirmLabel);

    expect(getSentChanges(server)).toMatchObject([{ status, reason: 'Free redo' }]);
  });

  test('whose barber has left asks who takes it at Start', async () => {
    await renderQueue([buildTicket({ status: 'called', name: 'Yoga', barberId: 'former' })], {
      records: { staff: STAFF_WITH_TWO_BARBERS },
    });

    await pressButton('Start, ticket 1');

    expect(screen.getByText('Who takes Yoga?')).toBeOnTheScreen();
  });

  test('is called and started offline', async () => {
    const { goOffline } = await renderQueue([buildTicket()]);
    await goOffline();

    await pressButton('Call, ticket 1');
    await pressButton('Start, ticket 1');

    expect(screen.getByText('In service · 1')).toBeOnTheScreen();
  });

  test('says that another device overtook its change, until that is dismissed', async () => {
    const ticket = buildTicket();
    const { server } = await renderQueue([ticket]);
    server.saveRecord('queue', { ...ticket, status: 'cancelled' });

    await pressButton('Call, ticket 1');
    await pressButton(/Ticket 1 was changed on another device first/);

    expect(screen.queryByText(/another device/)).toBeNull();
  });
});

describe('Send to POS', () => {
  test('opens POS with the services and the barber in the cart, also offline', async () => {
    const { runtime, goOffline, getCurrentRoute } = await renderQueue([buildServedTicket()]);
    await goOffline();

    await pressButton('Send to POS, ticket 1');

    expect(getCurrentRoute().name).toBe('Pos');
    expect(runtime.cartStore.getState().cart.lines).toMatchObject([
      { serviceId: HAIRCUT.id, barberId: BARBER.id },
    ]);
  });

  test('puts several tickets into one cart', async () => {
    const { runtime, navigate } = await renderQueue([
      buildServedTicket(),
      buildServedTicket({ number: 2 }),
    ]);
    await pressButton('Send to POS, ticket 1');
    await navigate('Queue');

    await pressButton('Send to POS, ticket 2');
    await pressButton(/^Same bill/);

    expect(runtime.cartStore.getState().cart.tickets).toMatchObject([{ number: 1 }, { number: 2 }]);
  });

  test('marks the ticket as in the cart', async () => {
    const { navigate } = await renderQueue([buildServedTicket()]);

    await pressButton('Send to POS, ticket 1');
    await navigate('Queue');

    expect(screen.getByRole('button', { name: 'In cart, ticket 1' })).toBeOnTheScreen();
  });

  describe('after an offline sale of the ticket', () => {
    function renderSoldTicket() {
      const ticket = buildServedTicket();
      return renderQueue([ticket], {
        async prepare(device) {
          await device.goOffline();
          await recordSale(device, { queueTicketIds: [ticket.id] });
        },
      });
    }

    test('is not offered while the sale waits in the outbox', async () => {
      await renderSoldTicket();

      await pressButton('Show done and cancelled (1)');

      expect(screen.getByText('Done · 1')).toBeOnTheScreen();
      expect(screen.queryByText('Send to POS')).toBeNull();
    });

    test('is not offered while the rejected sale awaits review', async () => {
      const { server, goOnline } = await renderSoldTicket();
      server.stubRoute('POST /transactions', () => {
        throw createErrorResponse(409, 'shift_closed', 'This shift is already closed.');
      });

      await goOnline();

      expect(screen.getByText('Sale in review')).toBeOnTheScreen();
      expect(screen.queryByText('Send to POS')).toBeNull();
    });
  });
});

describe('a barber', () => {
  function renderBarberQueue() {
    const firstTicket = buildTicket();
    const ownTicket = buildTicket({ number: 2, name: 'Yoga', barberId: BARBER.id });
    return renderQueue([firstTicket, ownTicket], { role: 'barber' });
  }

  test('has no actions', async () => {
    await renderBarberQueue();

    await pressButton(/Yoga/);

    expect(screen.queryByRole('button', { name: /Add|Call|Cancel/, hidden: true })).toBeNull();
  });

  test('sees their own ticket marked', async () => {
    await renderBarberQueue();

    expect(screen.getByRole('button', { name: /Yours/ })).toHaveTextContent(/Yoga/);
  });

  test('sees the position of their next customer', async () => {
    await renderBarberQueue();

    expect(screen.getByText('Position 2 in the queue · ~30 min')).toBeOnTheScreen();
  });
});
