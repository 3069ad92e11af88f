import ITEM_CODE_POINTS from '../../assets/item-glyphs.json';
import { ITEM_GLYPHS } from '../../domain/selling/itemGlyphs';

test('the item font has exactly the glyphs that an Admin can choose', () => {
  expect(Object.keys(ITEM_CODE_POINTS)).toEqual(ITEM_GLYPHS.toSorted());
});
