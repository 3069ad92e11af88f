import { buildTransaction } from '../../test/builders';
import { addDeviceSales, matchesSaleFilter } from './transactions';

const SALE = buildTransaction({
  clientId: '9f3a11c2-0000-4000-8000-000000000000',
  receiptNo: 'B1-20270109-0007',
  businessDate: '2027-01-09',
  createdAt: '2027-01-09T05:00:00Z',
});

describe('matchesSaleFilter', () => {
  test('finds a sale by its search text', () => {
    expect(matchesSaleFilter(SALE, { search: '7' })).toBe(true);
  });

  test('includes both ends of a date range', () => {
    expect(matchesSaleFilter(SALE, { from: '2027-01-09', to: '2027-01-09' })).toBe(true);
  });

  test.each([
    { search: '9' },
    { from: '2027-01-10' },
    { to: '2027-01-08' },
    { branch: 'another-branch' },
    { method: 'qris' },
    { status: 'void' },
  ])('rejects a sale outside %j', (filter) => {
    expect(matchesSaleFilter(SALE, filter)).toBe(false);
  });
});

describe('addDeviceSales', () => {
  const NEWER_SALE = {
    ...SALE,
    clientId: 'newer',
    createdAt: '2027-01-09T06:00:00Z',
    syncStatus: 'synced',
  };

  function addToFirstPage(deviceSale) {
    return addDeviceSales({
      serverSales: [SALE],
      hasNextPage: true,
      deviceSales: [deviceSale],
      openShiftId: SALE.shiftId,
    });
  }

  test('lists a pending sale once when its response was lost', () => {
    expect(addToFirstPage({ ...SALE, id: null, syncStatus: 'pending' })).toEqual([SALE]);
  });

  test('keeps a sale of the open shift that synced after the page loaded', () => {
    expect(addToFirstPage(NEWER_SALE)).toEqual([NEWER_SALE, SALE]);
  });

  test('leaves a synced sale to the later page that holds it', () => {
    expect(addToFirstPage({ ...NEWER_SALE, createdAt: '2027-01-09T04:00:00Z' })).toEqual([SALE]);
  });

  test('ignores the synced copy of a sale from a closed shift', () => {
    expect(addToFirstPage({ ...NEWER_SALE, shiftId: 'closed-shift' })).toEqual([SALE]);
  });
});
