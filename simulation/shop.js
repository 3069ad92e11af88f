import { create } from 'axios';

import { CONNECTION_OPTIONS } from './connectionOptions';

export const PIN = '2468';
const PASSWORD = 'gunting-dan-sisir';
const ADMIN_CREDENTIALS = { email: 'raka@example.com', password: PASSWORD };

const SERVICES = [
  { name: 'Haircut', type: 'service', price: 50_000, durationMin: 30, commissionPct: 35 },
  { name: 'Skin fade', type: 'service', price: 67_500, durationMin: 45, commissionPct: 37.5 },
  { name: 'Pomade', type: 'product', price: 84_999, durationMin: 0, commissionPct: 10 },
];

/** Returns the items of every page of the list at `path`. */
export async function fetchAllItems(api, path) {
  const items = [];
  let cursor = null;
  do {
    const page = await api.get(path, { params: { cursor, limit: 100 } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export async function fetchShiftDetails(api) {
  const shifts = [];
  for (const { id } of await fetchAllItems(api, '/shifts'))
    shifts.push(await api.get(`/shifts/${id}`));
  return shifts;
}

export async function fetchTickets({ api, branchIds }) {
  const lists = await Promise.all(branchIds.map((id) => fetchAllItems(api, `/queue?branch=${id}`)));
  return lists.flat();
}

/** Returns the time zone in which it is now noon, so that no run crosses the shop's midnight. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Creates a business with two branches. The second shares its drawer. `api` acts as the Admin. */
export async function createShop(server) {
  const api = create({ baseURL: server.url, ...CONNECTION_OPTIONS });
  api.interceptors.response.use((response) => response.data);
  const session = await api.post('/auth/register', {
    ...ADMIN_CREDENTIALS,
    name: 'Raka',
    businessName: 'Pangkas Senja',
    branchName: 'Kemang',
  });
  api.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
  const branches = [session.branches[0], await api.post('/branches', { name: 'Tebet' })];
  const branchIds = branches.map((branch) => branch.id);
  const timeZone = getNoonTimeZone();
  await api.patch(`/branches/${branchIds[0]}`, { timeZone });
  await api.patch(`/branches/${branchIds[1]}`, { timeZone, sharedDrawer: true });

  async function addCashier(name, branchId) {
    const email = `${name.toLowerCase()}@example.com`;
    await api.post('/auth/invite', { email, name, role: 'cashier', branchIds: [branchId] });
    const invitationCode = await server.readMailedCode(email);
    await api.post('/auth/accept', { email, password: PASSWORD, invitationCode });
    return { email, password: PASSWORD };
  }

  const barbers = [
    await api.post('/staff', { name: 'Dimas', role: 'barber', branchIds }),
    await api.post('/staff', { name: 'Rizky', role: 'barber', branchIds }),
  ];
  const lina = await api.post('/staff', {
    name: 'Lina',
    role: 'cashier',
    branchIds: [branchIds[1]],
  });
  const tono = await api.post('/staff', { name: 'Tono', role: 'cashier', branchIds });
  const sellerIds = [lina.id, tono.id, session.staff.id];
  for (const id of [...sellerIds, barbers[0].id]) await api.put(`/staff/${id}/pin`, { pin: PIN });

  return {
    api,
    branchIds,
    counter: {
      setup: { credentials: ADMIN_CREDENTIALS, branchId: branchIds[1], operatorId: tono.id },
      sellerIds,
      partTimeCashierId: lina.id,
      barberId: barbers[0].id,
    },
    barbers,
    partTimeBarber: barbers[1],
    cashierCredentials: [
      await addCashier('Sari', branchIds[0]),
      await addCashier('Wati', branchIds[1]),
      await addCashier('Yuni', branchIds[0]),
    ],
    services: await Promise.all(
      SERVICES.map((service) => api.post('/services', { ...service, category: 'Cuts' })),
    ),
  };
}
