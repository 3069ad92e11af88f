import {
  AmountHighlight,
  FieldFrame,
  NumberInput,
  SectionCard,
  SwitchRow,
} from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BankAccount } from './BankAccount';
import { QrisRow } from './QrisRow';

export function NonCashCard({ input, payment, errorMessage, onChange }) {
  const { t } = useTranslation('pos');
  const splitMessage = payment.error === 'split_out_of_range' && errorMessage;

  return (
    <SectionCard title={t('payment.check')} icon="shield-checkmark-outline">
      {input.method === 'qris' && <QrisRow payment={payment} />}
      {input.method === 'transfer' && <BankAccount />}
      <FieldFrame
        hint={t(`payment.checkHint.${input.method}`)}
        error={!splitMessage && errorMessage}
      >
        <AmountHighlight
          tone="primary"
          label={t(`payment.collect.${input.method}`)}
          amount={payment.nonCashAmount}
        />
      </FieldFrame>
      <SwitchRow
        icon="cash-outline"
        title={t('payment.split')}
        value={input.isSplit}
        onChange={(isSplit) => onChange({ isSplit })}
      />
      {input.isSplit && (
        <FieldFrame
          label={t('payment.splitLabel')}
          hint={splitMessage}
          error={input.splitCashAmount !== null && splitMessage}
        >
          <NumberInput
            autoFocus={input.splitCashAmount === null}
            returnKeyType="done"
            accessibilityLabel={t('payment.splitLabel')}
            value={input.splitCashAmount}
            onChange={(splitCashAmount) => onChange({ splitCashAmount })}
          />
        </FieldFrame>
      )}
    </SectionCard>
  );
}
