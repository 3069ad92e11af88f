import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { ITEM_GLYPHS } from '../../domain/selling/itemGlyphs';

test('the icon font has every glyph', () => {
  expect(ITEM_GLYPHS.filter((glyph) => !MaterialCommunityIcons.glyphMap[glyph])).toEqual([]);
});
