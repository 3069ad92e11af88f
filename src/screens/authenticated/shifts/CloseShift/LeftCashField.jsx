import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { MoneyField } from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { formatRupiah } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Until it is edited, the field suggests the opening cash, or the count if that is lower. */
export function LeftCashField({ form, openingCash }) {
  const { t } = useTranslation('activity');
  const { control, getFieldState, resetField } = form;
  const [countedCash, leftCash] = useWatch({ control, name: ['countedCash', 'leftCash'] });
  const hasCount = Number.isFinite(countedCash);
  const suggestedCash = hasCount ? Math.min(openingCash, countedCash) : openingCash;
  const removedCash = countedCash - leftCash;

  useEffect(() => {
    if (!getFieldState('leftCash').isDirty) resetField('leftCash', { defaultValue: suggestedCash });
  }, [getFieldState, resetField, suggestedCash]);

  function validateAmount(amount, values) {
    return amount <= (values.countedCash ?? Infinity) || t('leftCash.aboveCount');
  }

  return (
    <MoneyField
      control={control}
      name="leftCash"
      label={t('leftCash.label')}
      hint={t(removedCash > 0 ? 'leftCash.removedHint' : 'leftCash.hint', {
        amount: formatRupiah(removedCash),
      })}
      rules={{ ...RULES.amount, validate: validateAmount }}
    />
  );
}
