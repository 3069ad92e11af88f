/** Arranges a business through the real API, so that each test has its own. */
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { create } from 'axios';

import { API_URL } from './addresses';
import { readMailedCode } from './mailbox';

// A request on a reused socket fails if the server closes that idle socket at the same moment.
const httpAgent = new Agent({ keepAlive: false });

export function buildCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'gunting-dan-sisir' };
}

/** Returns an axios instance whose requests resolve with the response body. */
export function createApi(accessToken) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const api = create({ baseURL: API_URL, headers, httpAgent, proxy: false });
  api.interceptors.response.use((response) => response.data);
  return api;
}

function buildMember(credentials, session) {
  return { ...session.staff, ...credentials, api: createApi(session.accessToken) };
}

export async function signInMember(credentials) {
  return buildMember(credentials, await createApi().post('/auth/login', credentials));
}

/** Registers a business with one branch, its Admin, and nothing else. */
export async function registerBusiness() {
  const credentials = buildCredentials();
  const session = await createApi().post('/auth/register', {
    ...credentials,
    name: 'Raka',
    businessName: 'Pangkas Senja',
    branchName: 'Kemang',
  });
  return { admin: buildMember(credentials, session), branch: session.branches[0] };
}

export async function addMember({ admin, branch }, { name, role }) {
  const credentials = buildCredentials();
  const { email } = credentials;
  await admin.api.post('/auth/invite', { email, name, role, branchIds: [branch.id] });
  const invitationCode = await readMailedCode(email);
  const session = await createApi().post('/auth/accept', { ...credentials, invitationCode });
  return buildMember(credentials, session);
}

export function addService({ admin }, values) {
  const defaults = { category: 'Cuts', type: 'service', durationMin: 30, commissionPct: 40 };
  return admin.api.post('/services', { ...defaults, ...values });
}

/** Creates a business with cashier Sari, barbers Dimas and Rizky, and a Haircut at 50,000. */
export async function createShop() {
  const business = await registerBusiness();
  return {
    ...business,
    cashier: await addMember(business, { name: 'Sari', role: 'cashier' }),
    barber: await addMember(business, { name: 'Dimas', role: 'barber' }),
    secondBarber: await addMember(business, { name: 'Rizky', role: 'barber' }),
    haircut: await addService(business, { name: 'Haircut', price: 50_000 }),
  };
}

/** Like `createShop`, but cheaper: its barbers have no account. */
export async function createCashierShop() {
  const business = await registerBusiness();
  const addBarber = (name) =>
    business.admin.api.post('/staff', { name, role: 'barber', branchIds: [business.branch.id] });
  return {
    ...business,
    cashier: await addMember(business, { name: 'Sari', role: 'cashier' }),
    barber: await addBarber('Dimas'),
    secondBarber: await addBarber('Rizky'),
    haircut: await addService(business, { name: 'Haircut', price: 50_000 }),
  };
}

export function openShift({ cashier, branch }, openingCash = 100_000) {
  return cashier.api.post('/shifts/open', { id: randomUUID(), branchId: branch.id, openingCash });
}

/** Records one cash sale of `service` by the shop's cashier and first barber. */
export function recordSale(shop, { shift, service = shop.haircut, ...values }) {
  return shop.cashier.api.post('/transactions', {
    clientId: randomUUID(),
    shiftId: shift.id,
    lines: [{ serviceId: service.id, unitPrice: service.price, qty: 1, barberId: shop.barber.id }],
    total: service.price,
    method: 'cash',
    amountPaid: service.price,
    ...values,
  });
}
