import GLYPHS_BY_TYPE from './glyphKeywords.json';

/** Returns the first of `rules` with a keyword that starts a word of `text`. */
function findRule(rules, text) {
  const spacedText = ` ${text}`.toLowerCase().replace(/\W+/g, ' ');
  return rules.find(({ keywords }) => keywords.some((word) => spacedText.includes(` ${word}`)));
}

/**
 * Infers `{glyph, kind}` from English and Indonesian keywords in the name, or else in the category.
 * `glyph` is a MaterialCommunityIcons name.
 */
export function suggestGlyph({ type, name, category }) {
  const { rules, fallback } = GLYPHS_BY_TYPE[type] ?? GLYPHS_BY_TYPE.service;
  const { glyph, kind } = findRule(rules, name) ?? findRule(rules, category) ?? fallback;
  return { glyph, kind };
}
