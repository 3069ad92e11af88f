import { AmountRow, Column, Divider, SectionCard, Text } from '../../../../components';
import { preventReceiptNumberBreaks } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';

export function LinesCard({ icon, section: { title, lines, total } }) {
  const { t } = useTranslation('payroll');

  return (
    <SectionCard title={title} icon={icon}>
      {lines.length === 0 && <Text color="textSecondary">{t('payslip.noLines')}</Text>}
      {lines.map(({ label, detail, amount }, index) => (
        <Column key={index} gap="none">
          <AmountRow label={label} amount={amount} />
          {detail && (
            <Text variant="caption" weight="medium">
              {preventReceiptNumberBreaks(detail)}
            </Text>
          )}
        </Column>
      ))}
      {lines.length > 1 && (
        <>
          <Divider />
          <AmountRow total label={t('common:total')} amount={total} />
        </>
      )}
    </SectionCard>
  );
}
