// Writes a subset of Material Design Icons: the glyphs that it already has, and those in the arguments.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

const FONT_PATH = 'src/assets/item-glyphs.ttf';
const CODE_POINTS_PATH = 'src/assets/item-glyphs.json';

const { resolve } = createRequire(import.meta.url);
const fullFont = readFileSync(resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
const styleSheet = readFileSync(resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');

function findCodePoint(name) {
  const match = styleSheet.match(`\\.mdi-${name}::before {\\s+content: "\\\\(\\w+)"`);
  if (!match) throw new Error(`Material Design Icons has no glyph with name=${name}`);
  return Number.parseInt(match[1], 16);
}

const storedNames = Object.keys(JSON.parse(readFileSync(CODE_POINTS_PATH, 'utf8')));
const names = [...storedNames, ...process.argv.slice(2)].sort();
const codePoints = Object.fromEntries(names.map((name) => [name, findCodePoint(name)]));
const characters = String.fromCodePoint(...Object.values(codePoints));

writeFileSync(FONT_PATH, await subsetFont(fullFont, characters, { targetFormat: 'sfnt' }));
writeFileSync(CODE_POINTS_PATH, `${JSON.stringify(codePoints, null, 2)}\n`);
