import { AmountHighlight } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ChangeRow({ payment: { method, change, error } }) {
  const { t } = useTranslation('pos');

  if (error === 'cash_insufficient') {
    return <AmountHighlight tone="danger" label={t('payment.shortBy')} amount={-change} />;
  }
  if (error || method !== 'cash') return null;
  return <AmountHighlight tone="success" label={t('payment.change')} amount={change} />;
}
