import { en } from '../../i18n/locales/en';
import { getItemAppearance, ITEM_GLYPHS, suggestGlyph } from './itemGlyphs';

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

test('every glyph has a label', () => {
  expect(Object.keys(en.pictures.glyphs)).toEqual(ITEM_GLYPHS);
});

test.each([
  ['chosen', { glyph: 'crown-outline', color: 'plum' }, { glyph: 'crown-outline', tone: 'plum' }],
  ['absent', {}, { glyph: 'mustache', tone: 'amber' }],
  ['unknown', { glyph: 'rocket', color: 'gold' }, { glyph: 'mustache', tone: 'amber' }],
])('resolves a glyph and color that are %s', (description, fields, expected) => {
  expect(getItemAppearance({ type: 'service', name: 'Beard trim', ...fields })).toEqual(expected);
});
