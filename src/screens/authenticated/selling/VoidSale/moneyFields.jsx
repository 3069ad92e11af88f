import { Notice } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { calculateHandBackTotal } from '../../../../domain/selling/voids';
import { calculateDrawerCash } from '../../../../domain/shifts/shiftSummary';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RadioCardField } from '../shared/RadioCardField';

const HAND_BACK_TILES = {
  asPaid: { icon: 'arrow-undo-outline', tone: 'info' },
  cash: { icon: 'cash-outline', tone: 'primary' },
  noDrawer: { icon: 'swap-horizontal-outline', tone: 'neutral' },
};

export function ReceivedField({ control }) {
  const { t } = useTranslation('corrections');
  const options = [
    { value: true, name: 'yes', icon: 'checkmark', tone: 'success' },
    { value: false, name: 'no', icon: 'copy-outline', tone: 'warning' },
  ];

  return (
    <RadioCardField
      control={control}
      name="wasMoneyReceived"
      title={t('void.received.question')}
      icon="help-circle-outline"
      options={options.map(({ name, ...option }) => ({
        ...option,
        title: t(`void.received.${name}.title`),
        subtitle: t(`void.received.${name}.hint`),
      }))}
    />
  );
}

/** Returns the translation options that name the drawer of `shift`. A shared one has no owner. */
function describeDrawer(shift) {
  return shift?.isShared ? { context: 'shared' } : { name: shift?.cashierName };
}

export function HandBackField({ control, sale, options }) {
  const { t } = useTranslation('corrections');

  return (
    <RadioCardField
      control={control}
      name="handBackId"
      title={t('void.handBack.question', { amount: formatRupiah(calculateHandBackTotal(sale)) })}
      icon="wallet-outline"
      options={options.map(({ id, kind, shift }) => ({
        ...HAND_BACK_TILES[kind],
        value: id,
        title: t(`void.handBack.${kind}`, describeDrawer(shift)),
      }))}
    />
  );
}

export function HandBackNotice({ handBack: { cashAmount, shift } }) {
  const { t } = useTranslation('corrections');
  const message = t(cashAmount > 0 ? 'void.effects.handBack' : 'void.effects.none', {
    amount: formatRupiah(cashAmount),
    ...describeDrawer(shift),
  });
  return <Notice icon="wallet-outline" message={message} />;
}

export function DuplicateNotice({ sale }) {
  const { t } = useTranslation('corrections');
  const cashAmount = calculateDrawerCash(sale);
  const message = t(cashAmount > 0 ? 'void.effects.duplicate' : 'void.effects.none', {
    amount: formatRupiah(cashAmount),
    name: sale.cashierName,
  });
  return <Notice icon="wallet-outline" message={message} />;
}
