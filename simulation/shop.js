import { create } from 'axios';

import { CONNECTION_OPTIONS } from './connectionOptions';

const PASSWORD = 'gunting-dan-sisir';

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

/** Creates a business with two branches and three cashiers. `api` acts as its Admin. */
export async function createShop(server) {
  const api = create({ baseURL: server.url, ...CONNECTION_OPTIONS });
  api.interceptors.response.use((response) => response.data);
  const session = await api.post('/auth/register', {
    email: 'raka@example.com',
    password: PASSWORD,
    name: 'Raka',
    businessName: 'Pangkas Senja',
    branchName: 'Kemang',
  });
  api.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
  const branches = [session.branches[0], await api.post('/branches', { name: 'Tebet' })];
  const branchIds = branches.map((branch) => branch.id);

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
  return {
    api,
    barbers,
    partTimeBarber: barbers[1],
    cashierCredentials: [
      await addCashier('Sari', branchIds[0]),
      await addCashier('Wati', branchIds[1]),
      await addCashier('Yuni', branchIds[1]),
    ],
    services: await Promise.all(
      SERVICES.map((service) => api.post('/services', { ...service, category: 'Cuts' })),
    ),
  };
}
