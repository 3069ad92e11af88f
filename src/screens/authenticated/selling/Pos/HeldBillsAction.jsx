import { useState } from 'react';

import { Card, ConfirmDialog, HeaderAction, IconButton, Sheet } from '../../../../components';
import { HeldBillRow } from '../../../../containers/cart/HeldBillRow';
import { useBillDescription } from '../../../../containers/cart/useBillDescription';
import { useHeldBillActions, useHeldBills } from '../../../../hooks/heldBills';
import { useTranslation } from '../../../../i18n/useTranslation';

function DiscardButton({ bill }) {
  const { t } = useTranslation('pos');
  const { name, total } = useBillDescription(bill.cart);
  const { discardBill } = useHeldBillActions();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        accessibilityLabel={t('held.discard', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="trash-outline"
        title={t('held.discardTitle')}
        message={t('held.discardMessage', { name, total })}
        confirmLabel={t('held.discardConfirm')}
        onConfirm={() => discardBill(bill)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function HeldBillsButton({ heldBills }) {
  const { t } = useTranslation('pos');
  const { resumeBill } = useHeldBillActions();
  const [isOpen, setIsOpen] = useState(false);

  function handleResume(bill) {
    setIsOpen(false);
    resumeBill(bill);
  }

  return (
    <>
      <HeaderAction
        icon="pause-circle-outline"
        label={t('held.count', { number: heldBills.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('held.title')} subtitle={t('held.hint')} onClose={() => setIsOpen(false)}>
          <Card rows>
            {heldBills.map((bill) => (
              <HeldBillRow
                key={bill.cart.clientId}
                bill={bill}
                action={<DiscardButton bill={bill} />}
                onPress={() => handleResume(bill)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

/** The header's count of held bills, which opens their list. */
export function HeldBillsAction() {
  const heldBills = useHeldBills();
  return heldBills.length > 0 && <HeldBillsButton heldBills={heldBills} />;
}
