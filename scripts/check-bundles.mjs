// Fails if an exported native bundle exceeds its size limit or includes development code.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_BUNDLE_BYTES = 9_000_000;

const readJson = (path) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundle}`);
  const { sources } = readJson(`${bundle}.map`);
  const developmentSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));

  assert.ok(sources.includes('/App.tsx'), `${platform} source map does not list /App.tsx`);
  assert.deepEqual(developmentSources, [], `${platform} bundle includes development code`);
  assert.ok(size < MAX_BUNDLE_BYTES, `${platform} bundle has ${size} bytes`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, no development code`);
}
