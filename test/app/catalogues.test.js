import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18next } from '../../src/i18n';
import { catalogues } from '../../src/i18n/catalogues';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listMessages(language) {
  return catalogues.flatMap((area) => flattenMessages(area[language]));
}

/** The first group of each match of `pattern` in the source files under `directory`. */
function findInSources(directory, pattern) {
  const files = readdirSync(directory, { recursive: true }).filter((file) => /\.(js|rs)$/.test(file));
  return files.flatMap((file) =>
    [...readFileSync(path.join(directory, file), 'utf8').matchAll(pattern)].map((match) => match[1]),
  );
}

function listMissingKeys(keys) {
  expect(keys.length).toBeGreaterThan(10);
  return [...new Set(keys)].filter((key) => !i18next.exists(key, { count: 1 }));
}

test('Hindi has the same keys as English', () => {
  const listKeys = (language) =>
    listMessages(language)
      .map(([key]) => key)
      .sort();
  expect(listKeys('hi')).toEqual(listKeys('en'));
});

test('a Hindi message uses the same values as its English one', () => {
  const hindi = Object.fromEntries(listMessages('hi'));
  const listValues = (text) => String((text.match(/{{(?!count}})[^}]+}}/g) ?? []).sort());
  expect(listMessages('en').filter(([key, text]) => listValues(text) !== listValues(hindi[key]))).toEqual([]);
});

test('no key is defined by two areas', () => {
  const keys = listMessages('en').map(([key]) => key);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every key that the app names has a message', () => {
  expect(listMissingKeys(findInSources('src', /\bt\(\s*'([\w.]+)'/g))).toEqual([]);
});

test('every error code of the server has a message', () => {
  const codes = findInSources(
    'server/src',
    /(?:(?:ApiError::(?!not_found)\w+|InvalidValue::new)\(\s*|\bcode = )"([a-z_]+)"/g,
  );
  expect(listMissingKeys(codes.map((code) => `errors.${code}`))).toEqual([]);
});

test('every alert of the server has a message', () => {
  const kinds = findInSources('server/src', /Alert::new\(\s*"([a-z_]+)"/g);
  expect(listMissingKeys(kinds.map((kind) => `alerts.${kind}`))).toEqual([]);
});
