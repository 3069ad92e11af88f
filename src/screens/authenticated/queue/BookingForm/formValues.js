export const ANY_BARBER = 'any';

/**
 * `source` is a booking, or the route's parameters for a new one. A null `serviceIds` or `barberId`
 * has not been chosen yet, and follows the customer's last visit.
 */
export function createFormValues(source, defaultDate) {
  return {
    customerId: source.customerId ?? null,
    name: source.name ?? '',
    phone: source.phone ?? '',
    serviceIds: source.serviceIds ?? null,
    barberId: source.barberId ?? null,
    date: source.date ?? defaultDate,
    startsAt: source.startsAt ? new Date(source.startsAt).toISOString() : null,
    note: source.note ?? '',
  };
}

export function applyUsualChoices(values, usualChoices) {
  return {
    ...values,
    serviceIds: values.serviceIds ?? usualChoices?.serviceIds ?? [],
    barberId: values.barberId ?? usualChoices?.barberId ?? ANY_BARBER,
  };
}

export function convertToRequestBody({ date, barberId, name, phone, ...values }, customer) {
  return {
    ...values,
    customerId: customer?.id ?? null,
    name: customer?.name ?? name,
    phone: customer ? customer.phone : phone,
    barberId: barberId === ANY_BARBER ? null : barberId,
  };
}
