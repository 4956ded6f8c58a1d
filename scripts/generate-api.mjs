// Writes server/openapi.json and the app's files derived from it. With --check, fails on drift.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString } from 'openapi-typescript';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems'];

function mapToNonEmptyObjects(object, mapValue) {
  const entries = Object.entries(object ?? {}).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function extractLimits(property) {
  const entries = Object.entries({ ...property, ...property.anyOf?.[0] });
  return Object.fromEntries(entries.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

const openapiJson = execFileSync('.venv/bin/python', ['-m', 'dev.openapi'], {
  cwd: 'server',
  encoding: 'utf8',
});
const limits = mapToNonEmptyObjects(JSON.parse(openapiJson).components.schemas, (schema) =>
  mapToNonEmptyObjects(schema.properties, extractLimits),
);
const types = await openapiTS(openapiJson, { rootTypes: true, rootTypesNoSchemaPrefix: true });

const outputs = {
  'server/openapi.json': openapiJson,
  'src/api/schema.ts': HEADER + astToString(types),
  'src/api/limits.ts': `${HEADER}export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`,
};

for (const [path, content] of Object.entries(outputs)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is out of date. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
