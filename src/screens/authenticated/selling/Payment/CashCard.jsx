import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ChipRow, FieldFrame, NumberInput, SectionCard } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { suggestCashAmounts } from '../../../../domain/selling/payment';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ChangeRow } from './ChangeRow';

/** An empty input stands for the exact amount, so the plain sale needs no typing. */
export function CashCard({ input, payment, errorMessage, onChange }) {
  const { t } = useTranslation('pos');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShort = payment.error === 'cash_insufficient';
  const suggestions = [
    { value: null, label: t('payment.exact') },
    ...suggestCashAmounts(payment.amountDue).map((value) => ({
      value,
      label: formatNumber(value),
    })),
  ];

  function selectSuggestion(cashReceived) {
    Keyboard.dismiss();
    onChange({ cashReceived });
  }

  return (
    <SectionCard title={t('payment.cashReceived')} icon="cash-outline">
      <FieldFrame error={!isShort && errorMessage}>
        <NumberInput
          large
          selectTextOnFocus
          returnKeyType="done"
          accessibilityLabel={t('payment.cashReceived')}
          placeholder={formatNumber(payment.amountDue)}
          invalid={payment.error !== null}
          value={input.cashReceived}
          onChange={(cashReceived) => onChange({ cashReceived })}
        />
      </FieldFrame>
      <ChipRow
        wrap
        fill
        options={suggestions}
        value={input.cashReceived}
        onChange={selectSuggestion}
      />
      {!isKeyboardVisible && <ChangeRow payment={payment} />}
    </SectionCard>
  );
}
