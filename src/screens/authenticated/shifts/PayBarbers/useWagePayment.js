import { useState } from 'react';

import { listWagePayouts, sumWagePayouts } from '../../../../domain/shifts/wages';
import { useOutboxActions } from '../../../../hooks/sync';
import { useWageOffers } from '../../../../hooks/wages';

/** Holds the cashier's choices by staff id. See `listWagePayouts` for their fields. */
export function useWagePayment(shift) {
  const { offers, fetchOffers } = useWageOffers(shift);
  const { addCashMovement } = useOutboxActions();
  const [choices, setChoices] = useState({});
  const [isOutdated, setIsOutdated] = useState(false);
  const listPayouts = (offer) => listWagePayouts(offer, choices[offer.staffId]);
  const payouts = offers.flatMap(listPayouts);

  function updateChoice(staffId, changes) {
    setChoices((current) => ({ ...current, [staffId]: { ...current[staffId], ...changes } }));
  }

  /** Resolves with false, and pays nothing, if a sync changes an amount that is on the screen. */
  async function payWages() {
    const latestPayouts = (await fetchOffers()).flatMap(listPayouts);
    const hasChanged = JSON.stringify(latestPayouts) !== JSON.stringify(payouts);
    setIsOutdated(hasChanged);
    if (hasChanged) return false;

    const movement = { shiftId: shift.id, direction: 'out', category: 'wage_payout', note: '' };
    for (const offer of offers) {
      for (const payout of listPayouts(offer)) await addCashMovement({ ...movement, ...payout });
      // The rest of a partial payment must not be paid by a retry, or by a tap after going back.
      if (choices[offer.staffId]?.maxAmount != null) {
        updateChoice(offer.staffId, { isSkipped: true, maxAmount: null });
      }
    }
    return true;
  }

  const wages = offers.map((offer) => {
    const choice = choices[offer.staffId] ?? {};
    return {
      ...offer,
      addsTopUp: Boolean(choice.addsTopUp),
      dueAmount: sumWagePayouts(offer, { addsTopUp: choice.addsTopUp }),
      payoutAmount: sumWagePayouts(offer, choice),
    };
  });
  return { wages, isOutdated, updateChoice, payWages };
}
