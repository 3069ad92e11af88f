import { PALETTE_TONES } from '../palette';
import GLYPHS_BY_TYPE from './glyphKeywords.json';

const TONES_BY_KIND = {
  haircut: 'indigo',
  shave: 'amber',
  treatment: 'blue',
  coloring: 'pink',
  product: 'green',
};

const suggestedGlyphs = Object.values(GLYPHS_BY_TYPE)
  .flatMap(({ fallback, rules }) => [fallback, ...rules])
  .map(({ glyph }) => glyph);

/** The glyphs that an Admin can choose: all that a name can suggest, and two for packages. */
export const ITEM_GLYPHS = [...new Set(suggestedGlyphs), 'crown-outline', 'gift-outline'];

const PATTERNS_BY_RULE = new Map(
  Object.values(GLYPHS_BY_TYPE)
    .flatMap(({ rules }) => rules)
    .map((rule) => [rule, new RegExp(`\\b(?:${rule.keywords.join('|')})`)]),
);

/** Returns the first of `rules` with a keyword that starts a word of `text`. */
function findRule(rules, text) {
  const words = `${text}`.toLowerCase().replace(/\W+/g, ' ');
  return rules.find((rule) => PATTERNS_BY_RULE.get(rule).test(words));
}

/**
 * Infers `{glyph, kind}` from English and Indonesian keywords in the name, or else in the category.
 * `glyph` is the name of a Material Design Icon.
 */
export function suggestGlyph({ type, name, category }) {
  const { rules, fallback } = GLYPHS_BY_TYPE[type] ?? GLYPHS_BY_TYPE.service;
  const { glyph, kind } = findRule(rules, name) ?? findRule(rules, category) ?? fallback;
  return { glyph, kind };
}

/** Returns `{glyph, tone}`. A choice that is absent, or unknown to this version, is suggested. */
export function getItemAppearance(item) {
  const { glyph, kind } = suggestGlyph(item);
  return {
    glyph: ITEM_GLYPHS.includes(item.glyph) ? item.glyph : glyph,
    tone: PALETTE_TONES.includes(item.color) ? item.color : TONES_BY_KIND[kind],
  };
}
