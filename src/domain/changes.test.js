import { pickChangedFields, pickLinkedChanges, pickServiceChanges } from './changes';

test('leaves out unchanged fields, including equal lists', () => {
  const initialValues = { name: 'Sari', role: 'admin', branchIds: ['kemang'] };
  const values = { name: 'Sari W.', role: 'admin', branchIds: ['kemang'] };

  expect(pickChangedFields(values, [initialValues])).toEqual({ name: 'Sari W.' });
});

test('includes a field that an earlier attempt changed and the user changed back', () => {
  const earlierValues = [{ price: 15_000 }, { price: 20_000 }];

  expect(pickChangedFields({ price: 15_000 }, earlierValues)).toEqual({ price: 15_000 });
});

test('includes all linked fields when one of them changes', () => {
  const voucher = { code: 'HEMAT', kind: 'percent', value: 10 };

  const changes = pickLinkedChanges({ ...voucher, value: 15 }, [voucher], ['kind', 'value']);

  expect(changes).toEqual({ kind: 'percent', value: 15 });
});

test('lists the added and removed branch prices, and not the unchanged one', () => {
  const kemang = { branchId: 'kemang', price: 60_000 };
  const initialValues = { branchPrices: [kemang, { branchId: 'bogor', price: 55_000 }] };
  const values = { branchPrices: [kemang, { branchId: 'depok', price: 0 }] };

  expect(pickServiceChanges(values, [initialValues])).toEqual({
    branchPriceChanges: [
      { branchId: 'depok', price: 0 },
      { branchId: 'bogor', price: null },
    ],
  });
});
