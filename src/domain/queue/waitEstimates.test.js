import { estimateWaits, listTicketsToEstimate } from './waitEstimates';

const NOW = new Date('2027-01-09T03:00:00Z');
const SERVICES = [
  { id: 'haircut', durationMin: 40 },
  { id: 'shave', durationMin: 15 },
];

function buildTicket(fields) {
  return { status: 'waiting', barberId: null, serviceIds: ['haircut'], ...fields };
}

function buildStartedTicket(barberId, elapsedMinutes) {
  const startedAt = new Date(NOW - elapsedMinutes * 60_000).toISOString();
  return buildTicket({ status: 'in_service', barberId, startedAt });
}

/** Returns `waits` in the order of `tickets`, and `nextWait` for a new arrival. */
function estimateQueue(tickets, { barberIds = ['dimas'], clockedInBarberIds = [] } = {}) {
  const { waitMinutesByTicketId, nextWaitMinutes } = estimateWaits({
    tickets: tickets.map((ticket, index) => ({ ...ticket, id: index })),
    services: SERVICES,
    barberIds,
    clockedInBarberIds,
    now: NOW,
  });
  const waits = tickets.map((ticket, index) => waitMinutesByTicketId.get(index));
  return { waits, nextWait: nextWaitMinutes };
}

describe('with one barber', () => {
  test('an empty queue has no wait', () => {
    expect(estimateQueue([]).nextWait).toBe(0);
  });

  test('a ticket waits for all services of the tickets before it', () => {
    const tickets = [buildTicket({ serviceIds: ['haircut', 'shave'] }), buildTicket()];

    expect(estimateQueue(tickets)).toEqual({ waits: [0, 55], nextWait: 95 });
  });

  test.each([[[]], [['deleted']]])(
    'a ticket with the services %j takes 30 minutes',
    (serviceIds) => {
      expect(estimateQueue([buildTicket({ serviceIds })]).nextWait).toBe(30);
    },
  );

  test('time already in the chair shortens the wait', () => {
    expect(estimateQueue([buildStartedTicket('dimas', 24)]).nextWait).toBe(16);
  });

  test('a service that runs late still takes 5 minutes', () => {
    expect(estimateQueue([buildStartedTicket('dimas', 90)]).nextWait).toBe(5);
  });

  test('a called ticket goes before a waiting one with a lower number', () => {
    expect(estimateQueue([buildTicket(), buildTicket({ status: 'called' })]).waits).toEqual([
      40, 0,
    ]);
  });

  test.each(['done', 'cancelled'])('a %s ticket takes no time', (status) => {
    expect(estimateQueue([buildTicket({ status })]).nextWait).toBe(0);
  });
});

describe('with two barbers', () => {
  const barberIds = ['dimas', 'rizky'];

  test('a ticket for any barber takes the one who is free first', () => {
    const tickets = [
      buildTicket(),
      buildStartedTicket('dimas', 10),
      buildStartedTicket('rizky', 30),
    ];

    expect(estimateQueue(tickets, { barberIds }).waits[0]).toBe(10);
  });

  test('a ticket waits for its chosen barber while another is free', () => {
    const tickets = [buildStartedTicket('dimas', 10), buildTicket({ barberId: 'dimas' })];

    expect(estimateQueue(tickets, { barberIds })).toEqual({ waits: [0, 30], nextWait: 0 });
  });

  test('a ticket in service without a barber holds the one who has no customer', () => {
    const tickets = [buildStartedTicket(null, 20), buildStartedTicket('dimas', 10)];

    expect(estimateQueue(tickets, { barberIds }).nextWait).toBe(20);
  });

  test('both take tickets when neither is clocked in', () => {
    expect(estimateQueue([buildTicket(), buildTicket()], { barberIds }).waits).toEqual([0, 0]);
  });

  test('only the one who is clocked in takes tickets for any barber', () => {
    const staffing = { barberIds, clockedInBarberIds: ['rizky'] };

    expect(estimateQueue([buildTicket(), buildTicket()], staffing).waits).toEqual([0, 40]);
  });

  test('a ticket for the one who is not clocked in delays nobody else', () => {
    const staffing = { barberIds, clockedInBarberIds: ['rizky'] };

    expect(estimateQueue([buildTicket({ barberId: 'dimas' })], staffing).nextWait).toBe(0);
  });
});

test('a branch without barbers has no estimate', () => {
  expect(estimateQueue([buildTicket()], { barberIds: [] })).toEqual({
    waits: [null],
    nextWait: null,
  });
});

test.each([
  ['05:59', ['2027-01-08', '2027-01-09']],
  ['06:00', ['2027-01-09']],
])('at %s in the branch, the estimate covers the tickets of %j', (time, expectedDates) => {
  const tickets = ['2027-01-07', '2027-01-08', '2027-01-09'].map((date) => buildTicket({ date }));
  const now = new Date(`2027-01-09T${time}+09:00`);

  const dates = listTicketsToEstimate(tickets, now, 'Asia/Jayapura').map(({ date }) => date);

  expect(dates).toEqual(expectedDates);
});
