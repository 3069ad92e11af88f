import { AmountRow, Column, Divider, RadioRow, SectionCard, Text } from '../../../../components';
import { listEarlierPayAnswers } from '../../../../domain/team/payslip';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useDraftChange } from './useDraftChange';

/** Asks, on a person's first draft, whether the amounts before its period were already paid. */
export function EarlierPayCard({ draft }) {
  const { t } = useTranslation('payroll');
  const { formatDate } = useDates();
  const { values, isDisabled, saveChanges } = useDraftChange(draft);
  const { earnings, advances } = draft.earlierAmounts;

  return (
    <SectionCard title={t('earlierPay.title')} icon="help-circle-outline">
      <Text>{t('earlierPay.question', { date: formatDate(draft.periodFrom) })}</Text>
      {earnings !== 0 && <AmountRow label={t('sections.earnings')} amount={earnings} />}
      {advances !== 0 && <AmountRow label={t('lines.advances')} amount={-advances} />}
      <Column gap="none">
        <Divider />
        {listEarlierPayAnswers(draft.earlierAmounts).map((answer) => (
          <RadioRow
            key={answer}
            title={t(`earlierPay.answers.${answer}`)}
            subtitle={t(`earlierPay.hints.${answer}`)}
            selected={values.earlierPay === answer}
            disabled={isDisabled}
            onPress={() => saveChanges({ earlierPay: answer })}
          />
        ))}
      </Column>
    </SectionCard>
  );
}
