export function canUseShift(shift, staffId) {
  return shift.isShared || shift.cashierId === staffId;
}

/** Returns each person's paid `sales`, net of the paid `refunds` of their sales, highest first. */
export function sumCashierSales(sales, refunds) {
  const isPaid = (record) => record.status === 'paid';
  const totals = new Map();

  function addRecord({ cashierId, cashierName }, saleCount, amount) {
    const { transactionCount = 0, salesTotal = 0 } = totals.get(cashierId) ?? {};
    totals.set(cashierId, {
      cashierId,
      name: cashierName,
      transactionCount: transactionCount + saleCount,
      salesTotal: salesTotal + amount,
    });
  }

  sales.filter(isPaid).forEach((sale) => addRecord(sale, 1, sale.total));
  refunds.filter(isPaid).forEach((refund) => addRecord(refund, 0, -refund.amount));
  return [...totals.values()].sort(
    (first, second) =>
      second.salesTotal - first.salesTotal || first.name.localeCompare(second.name),
  );
}
