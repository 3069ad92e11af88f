// Copies the limits and enums of openapi.json into the app. `--check` fails if the copy is stale.
import { readFileSync, writeFileSync } from 'node:fs';

const INPUT_PATH = 'server/openapi.json';
const OUTPUT_PATH = 'src/domain/apiConstants.json';

const openApi = JSON.parse(readFileSync(INPUT_PATH, 'utf8'));
const enums = Object.entries(openApi.components.schemas)
  .filter(([, schema]) => schema.enum)
  .map(([name, schema]) => [name, schema.enum]);
const constants = { limits: openApi['x-limits'], enums: Object.fromEntries(enums) };
const text = `${JSON.stringify(constants, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, text);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== text) {
  console.error(`${OUTPUT_PATH} does not match ${INPUT_PATH}. Run npm run generate:api.`);
  process.exitCode = 1;
}
