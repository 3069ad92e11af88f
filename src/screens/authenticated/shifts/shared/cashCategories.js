export const CASH_CATEGORY_STYLES = {
  cash_replenishment: { icon: 'add-circle-outline', tone: 'success' },
  expense: { icon: 'basket-outline', tone: 'warning' },
  stock_purchase: { icon: 'cube-outline', tone: 'primary' },
  bank_deposit: { icon: 'business-outline', tone: 'info' },
  refund: { icon: 'arrow-undo-outline', tone: 'danger' },
  tip_payout: { icon: 'heart-outline', tone: 'primary' },
  salary_advance: { icon: 'person-outline', tone: 'primary' },
  wage_payout: { icon: 'cut-outline', tone: 'primary' },
  payslip_payment: { icon: 'document-text-outline', tone: 'primary' },
};
