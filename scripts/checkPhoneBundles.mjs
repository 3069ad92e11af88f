/** Fails if an exported Android or iOS bundle contains a development or test file, or is not compiled. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^\/(dev|src\/test)\//;

function readBundleSources(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

const [exportDirectory] = process.argv.slice(2);

for (const platform of PLATFORMS) {
  const sources = readBundleSources(exportDirectory, platform);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));

  assert.ok(sources.includes('/src/App.jsx'), `${platform} source map lacks /src/App.jsx`);
  assert.deepEqual(forbiddenSources, [], `${platform} bundle contains development files`);
  assert.ok(
    sources.some((source) => source.endsWith('/react/compiler-runtime.js')),
    `${platform} bundle was built without React Compiler`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or src/test/`);
}
