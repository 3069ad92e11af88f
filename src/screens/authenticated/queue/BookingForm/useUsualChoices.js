import { findUsualChoices } from '../../../../domain/queue/bookings';
import { useVisits } from '../../../../hooks/customers';

/** Returns the choices of the last visit that had a service in `offer`, or null. */
export function useUsualChoices(customer, offer) {
  const hasVisits = customer?.visitCount > 0;
  const visits = useVisits(customer ?? {}, { enabled: hasVisits, placeholderData: undefined });
  return visits.items.map((visit) => findUsualChoices(visit, offer)).find(Boolean) ?? null;
}
