// What the Admin does through the API while the devices sell.
import { randomUUID } from 'node:crypto';

import { findDeviceShift } from './cashierActions';
import { fetchAllItems } from './shop';

export function raisePrice({ shop, random }) {
  const service = random.pickItem(shop.services);
  service.price += random.getInteger(1, 500);
  return shop.api.patch(`/services/${service.id}`, { price: service.price });
}

export function toggleBarber({ shop: { api, partTimeBarber } }) {
  partTimeBarber.active = !partTimeBarber.active;
  return api.patch(`/staff/${partTimeBarber.id}`, { active: partTimeBarber.active });
}

/** With so few uses, devices compete for the last one. */
export function createVoucher({ shop }) {
  return shop.api.post('/vouchers', {
    code: randomUUID().slice(0, 8),
    kind: 'percent',
    value: 15,
    minSpend: 0,
    maxUses: 3,
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
  });
}

export async function resolveReviews({ shop, random }) {
  for (const { id } of await fetchAllItems(shop.api, '/reviews?status=pending')) {
    if (random.getBoolean(0.8)) await shop.api.post(`/reviews/${id}/record`);
    else await shop.api.post(`/reviews/${id}/discard`, { reason: 'Entered by mistake' });
  }
}

/** Records every pending review, oldest first. */
export async function recordReviews({ shop }) {
  const reviews = await fetchAllItems(shop.api, '/reviews?status=pending');
  for (const { id } of reviews.reverse()) await shop.api.post(`/reviews/${id}/record`);
}

export function closeShift({ shop, device }) {
  const shiftId = findDeviceShift(device).id;
  const countedCash = device.drawer.countCash({ shiftId });
  return shop.api.post('/shifts/close', { shiftId, countedCash, reason: 'The phone is offline' });
}
