import { BRANCH, buildService, buildStockLevel } from '../../test/builders';
import { HAIRCUT, POMADE, SHAVE } from '../../test/carts';
import { listCatalogItems } from './catalog';
import { suggestGlyph } from './itemGlyphs';

function listItems(services, stockLevels = []) {
  return listCatalogItems({ services, stockLevels, branchId: BRANCH.id });
}

test.each([
  ['Cukur rambut', 'haircut'],
  ['Cukur jenggot', 'shave'],
  ['Creambath', 'treatment'],
  ['Semir rambut', 'coloring'],
  ['Paket hemat', 'haircut'],
])('classifies %s as %s', (name, expected) => {
  expect(suggestGlyph(buildService({ name, category: 'Umum' })).kind).toBe(expected);
});

test('lists haircuts first and products last', () => {
  const names = listItems([POMADE, SHAVE, HAIRCUT]).map((item) => item.name);

  expect(names).toEqual(['Haircut', 'Shave', 'Pomade']);
});

test('leaves out archived services', () => {
  expect(listItems([{ ...HAIRCUT, archived: true }])).toEqual([]);
});

test("ignores another branch's stock", () => {
  const stockLevel = buildStockLevel({ serviceId: POMADE.id, branchId: 'other', quantity: 9 });

  expect(listItems([{ ...POMADE, trackStock: true }], [stockLevel])).toMatchObject([
    { stockCount: 0 },
  ]);
});
