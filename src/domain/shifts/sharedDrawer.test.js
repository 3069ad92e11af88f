import cases from '../../../test-cases/cashier-sales-cases.json';
import { sumCashierSales } from './sharedDrawer';

test.each(cases)('$name', ({ sales: caseSales, expected }) => {
  const sales = caseSales.map((sale) => ({
    ...sale,
    cashierId: sale.cashier,
    cashierName: sale.cashier,
    status: sale.isVoided ? 'void' : 'paid',
  }));
  const refunds = sales
    .filter((sale) => sale.isRefunded)
    .map((sale) => ({ ...sale, amount: sale.total }));

  expect(sumCashierSales(sales, refunds)).toMatchObject(expected);
});
