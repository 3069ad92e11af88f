import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { describeChange } from '../../../../domain/selling/saleHistory';
import { joinDetails } from '../../../../domain/text';
import { useCorrectTransaction } from '../../../../hooks/corrections';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

/** `buildFields(values)` returns the fields of the correction, apart from its id and reason. */
export function useSubmitCorrection(form, sale, buildFields) {
  const { t } = useTranslation('corrections');
  const closeWithToast = useCloseWithToast();
  const correctTransaction = useCorrectTransaction(sale.id);

  function describeStoredRecord({ corrections }) {
    const { changes, reason } = corrections.find(({ id }) => id === correctTransaction.recordId);
    const descriptions = changes.map((change) => describeChange(change, t));
    return t('stored', { changes: joinDetails(descriptions), reason });
  }

  async function saveCorrection(values) {
    await correctTransaction.mutateAsync({ ...buildFields(values), reason: values.reason.trim() });
    closeWithToast(t('saved'));
  }

  return useSubmit(form, saveCorrection, { describeStoredRecord });
}
