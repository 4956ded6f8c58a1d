import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readTranslations, removePluralSuffix } from './localeFiles';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const OPENAPI_PATH = join(__dirname, '../../server/openapi.json');
const ENGLISH = readTranslations('en');

function readSourceCode(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
}

/** A key is used as a literal, or through a template whose variable segment is a literal. */
function listUsedKeys(sourceCode: string): Set<string> {
  const literals = [...new Set(sourceCode.match(/(?<=['"])[\w.]+(?=['"])/g))];
  const templates = [...sourceCode.matchAll(/`([\w.]+\.)\$\{[^}]+\}([\w.]*)`/g)];
  const templateKeys = templates.flatMap(([, prefix, suffix]) =>
    literals.map((literal) => `${prefix}${literal}${suffix}`),
  );
  return new Set([...literals, ...templateKeys]);
}

function readEnumValues(schemaName: string): string[] {
  return JSON.parse(readFileSync(OPENAPI_PATH, 'utf8')).components.schemas[schemaName].enum;
}

it('uses every English key in a source file', () => {
  const usedKeys = listUsedKeys(readSourceCode());

  const unusedKeys = Object.keys(ENGLISH).filter((key) => !usedKeys.has(removePluralSuffix(key)));

  expect(unusedKeys).toEqual([]);
});

it.each([
  ['ErrorCode', 'errors.*'],
  ['NotificationKind', 'notifications.kinds.*'],
  ['PollKind', 'pollKinds.*.name'],
  ['PollKind', 'pollKinds.*.hint'],
  ['PollKind', 'pollKinds.*.method'],
  ['PollKind', 'pollKinds.*.explanation'],
])('has a text for every %s of the API at %s', (schemaName, keyPattern) => {
  const keys = readEnumValues(schemaName).map((value) => keyPattern.replace('*', value));

  expect(keys.filter((key) => !(key in ENGLISH))).toEqual([]);
});
