import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { suggestGlyph } from './itemGlyphs';
import GLYPHS_BY_TYPE from './glyphKeywords.json';

test.each([
  ['service', 'Skin fade', 'Haircut', 'face-man'],
  ['service', 'POTONG ANAK', '', 'baby-face-outline'],
  ['service', 'Cukur jenggot', 'Cukur', 'mustache'],
  ['service', 'Cuci+Potong', '', 'content-cut'],
  ['service', 'Cat rambut', '', 'palette-outline'],
  ['service', 'Catok', '', 'waves'],
  ['service', 'Executive', 'Perawatan', 'spa-outline'],
  ['service', 'Paket hemat', '', 'content-cut'],
  ['product', 'Minyak jenggot', '', 'eyedropper'],
  ['product', 'Pomade water based', '', 'lotion-outline'],
  ['product', 'Sisir', '', 'package-variant-closed'],
])('the %s "%s" in category "%s" gets %s', (type, name, category, expected) => {
  expect(suggestGlyph({ type, name, category }).glyph).toBe(expected);
});

test('the icon font has every glyph', () => {
  const rules = Object.values(GLYPHS_BY_TYPE).flatMap(({ rules, fallback }) => [
    ...rules,
    fallback,
  ]);

  expect(rules.filter(({ glyph }) => !MaterialCommunityIcons.glyphMap[glyph])).toEqual([]);
});
