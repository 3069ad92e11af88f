import { AmountRow, Card, ConfirmDialog, useToast } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { formatPhone } from '../../../../domain/phone';
import { useMergeCustomer } from '../../../../hooks/customers';
import { useTranslation } from '../../../../i18n/useTranslation';

export function MergeDialog({ customer, duplicate, onClose }) {
  const { t } = useTranslation('customers');
  const toast = useToast();
  const mergeCustomer = useMergeCustomer(customer.id);
  const phone = customer.phone ?? duplicate.phone;
  const formatSum = (field) => formatNumber(customer[field] + duplicate[field]);

  async function mergeDuplicate() {
    const survivor = await mergeCustomer.mutateAsync(duplicate.id);
    toast.showSuccess(t('merge.done', { name: survivor.name }));
  }

  return (
    <ConfirmDialog
      tone="warning"
      icon="git-merge-outline"
      title={t('merge.title', { duplicate: duplicate.name, name: customer.name })}
      message={t('merge.message')}
      confirmLabel={t('merge.confirm')}
      onConfirm={mergeDuplicate}
      onClose={onClose}
    >
      <Card>
        <AmountRow label={t('merge.name')} value={customer.name} />
        {phone && <AmountRow label={t('form.phone')} value={formatPhone(phone)} />}
        <AmountRow label={t('detail.points')} value={formatSum('pointsBalance')} />
        <AmountRow label={t('detail.visits')} value={formatSum('visitCount')} />
      </Card>
    </ConfirmDialog>
  );
}
