import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEFAULT_LANGUAGE, LANGUAGE_NAMES } from '../constants/languages';
import { readMessages } from '../testing/readMessages';

const SOURCE_DIRECTORIES = ['components', 'context', 'features', 'hooks', 'i18n', 'services'];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const TRANSLATED_LANGUAGES = Object.keys(LANGUAGE_NAMES).filter(
  (code) => code !== DEFAULT_LANGUAGE,
);

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const readCatalog = (language) =>
  new Map(
    readMessages(language).flatMap(([namespace, messages]) =>
      flattenMessages(messages, `${namespace}:`),
    ),
  );

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

// A singular form may spell out its count.
const listPlaceholders = (message) =>
  [...new Set(listMatches(message, /{{\s*(\w+)/g))].filter((name) => name !== 'count').sort();

// Only Spanish and French have a "many" form, for exact millions.
const listRequiredKeys = (catalog) => [...catalog.keys()].filter((key) => !key.endsWith('_many'));

function readSourceFiles(directories) {
  return directories.flatMap((directory) =>
    readdirSync(join(__dirname, '..', directory), { recursive: true })
      .filter((path) => /(?<!\.test)\.jsx?$/.test(path) && !/node_modules|testing/.test(path))
      .map((path) => ({
        path: join(directory, path),
        source: readFileSync(join(__dirname, '..', directory, path), 'utf8'),
      })),
  );
}

const defaultCatalog = readCatalog(DEFAULT_LANGUAGE);
const namespaces = readMessages(DEFAULT_LANGUAGE).map(([namespace]) => namespace);
const definedKeys = new Set(
  [...defaultCatalog.keys()].flatMap((key) => [key, key.replace(PLURAL_SUFFIX_PATTERN, '')]),
);

describe.each(TRANSLATED_LANGUAGES)('the %s messages', (language) => {
  const catalog = readCatalog(language);

  test('have the same keys as the default language', () => {
    expect({
      missingKeys: listRequiredKeys(defaultCatalog).filter((key) => !catalog.get(key)),
      extraKeys: listRequiredKeys(catalog).filter((key) => !defaultCatalog.has(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  test('have the same placeholders as the default language', () => {
    const mismatchedKeys = [...defaultCatalog.keys()].filter(
      (key) =>
        catalog.has(key) &&
        String(listPlaceholders(catalog.get(key))) !==
          String(listPlaceholders(defaultCatalog.get(key))),
    );
    expect(mismatchedKeys).toEqual([]);
  });
});

test('every literal key in the source is defined', () => {
  const usages = readSourceFiles(SOURCE_DIRECTORIES).flatMap(({ path, source }) => {
    const boundNamespaces = listMatches(source, /useTranslation\(\[?'?(\w*)/g).map(
      (name) => name || 'common',
    );
    // A file that receives `t` as an argument does not state its namespace.
    const candidateNamespaces = boundNamespaces.length > 0 ? boundNamespaces : namespaces;
    return listMatches(source, /\bt\(\s*'([^']+)'/g).map((key) => ({
      description: `${path}: ${key}`,
      candidateKeys: key.includes(':')
        ? [key]
        : candidateNamespaces.map((namespace) => `${namespace}:${key}`),
    }));
  });
  const undefinedUsages = usages.filter(
    ({ candidateKeys }) => !candidateKeys.some((key) => definedKeys.has(key)),
  );

  expect(usages.length).toBeGreaterThan(0);
  expect(undefinedUsages.map(({ description }) => description)).toEqual([]);
});

test('every error code in the domain and the backend has a message', () => {
  const errorCodePattern = new RegExp(`'((?:${namespaces.join('|')})\\.[a-z][A-Za-z]+)'`, 'g');
  const errorCodes = readSourceFiles([
    '../domain',
    '../backend/modules',
    '../backend/shared',
  ]).flatMap(({ source }) => listMatches(source, errorCodePattern));

  expect(errorCodes.length).toBeGreaterThan(0);
  expect(
    [...new Set(errorCodes)].filter((code) => !definedKeys.has(code.replace('.', ':errors.'))),
  ).toEqual([]);
});
