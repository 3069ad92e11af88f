import { AmountRow, Column, Divider, Notice, SectionCard, SwitchRow } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { usePayee } from '../shared/usePayee';
import { useDraftChange } from './useDraftChange';

/** Shows the advances that a draft leaves owed, and can deduct them as well. */
export function RemainingDebtCard({ draft, lastWorkDate }) {
  const { t } = useTranslation('payroll');
  const { values, isDisabled, saveChanges } = useDraftChange(draft);
  const isLeaving = !usePayee(draft.staffId).payee.active || Boolean(lastWorkDate);
  const { deferredAdvances, carriedForward } = draft.breakdown;
  const deductibleAmount = deferredAdvances + draft.laterAdvances;

  if (deductibleAmount === 0 && !draft.deductsAllAdvances) return null;
  return (
    <SectionCard title={t('pay.advanceBalance')} icon="wallet-outline">
      {isLeaving && deductibleAmount > 0 && (
        <Notice tone="warning" message={t('debt.leaving', { name: draft.staffName })} />
      )}
      <AmountRow label={t('debt.remaining')} amount={deductibleAmount + carriedForward} />
      <Column gap="none">
        <Divider />
        <SwitchRow
          title={t('debt.deductAll')}
          subtitle={t('debt.deductAllHint')}
          value={values.deductsAllAdvances}
          disabled={isDisabled}
          onChange={(deductsAllAdvances) => saveChanges({ deductsAllAdvances })}
        />
      </Column>
    </SectionCard>
  );
}
