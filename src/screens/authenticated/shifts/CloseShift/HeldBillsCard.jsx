import { Card, Notice } from '../../../../components';
import { HeldBillRow } from '../../../../containers/cart/HeldBillRow';
import { useHeldBills } from '../../../../hooks/heldBills';
import { useTranslation } from '../../../../i18n/useTranslation';

export function HeldBillsCard({ branchId }) {
  const { t } = useTranslation('shifts');
  const heldBills = useHeldBills().filter((bill) => bill.branchId === branchId);

  if (heldBills.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        title={t('close.heldTitle', { count: heldBills.length })}
        message={t('close.heldMessage')}
      />
      <Card rows>
        {heldBills.map((bill) => (
          <HeldBillRow key={bill.cart.clientId} bill={bill} />
        ))}
      </Card>
    </>
  );
}
