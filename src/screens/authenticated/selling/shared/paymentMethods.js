export const PAYMENT_METHOD_STYLES = {
  cash: { icon: 'cash-outline', tone: 'primary' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'warning' },
  qris: { icon: 'qr-code-outline', tone: 'success' },
};

export function listPaymentMethodOptions(t) {
  return Object.entries(PAYMENT_METHOD_STYLES).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`common:methods.${value}`),
  }));
}
