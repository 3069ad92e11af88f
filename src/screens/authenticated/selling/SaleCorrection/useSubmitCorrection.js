import { useTranslation } from 'react-i18next';

import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { useCorrectTransaction } from '../../../../hooks/corrections';
import { useSubmit } from '../../../../hooks/useSubmit';

/** `buildFields(values)` returns the fields of the correction, apart from its id and reason. */
export function useSubmitCorrection(form, sale, buildFields) {
  const { t } = useTranslation('corrections');
  const closeWithToast = useCloseWithToast();
  const correctTransaction = useCorrectTransaction(sale.id);

  return useSubmit(form, async (values) => {
    await correctTransaction.mutateAsync({ ...buildFields(values), reason: values.reason.trim() });
    closeWithToast(t('saved'));
  });
}
