import { readdirSync, readFileSync } from 'node:fs';
import { INSTRUMENTS } from '../../src/constants/instruments';
import { SCALES } from '../../src/constants/scales';
import { TUNINGS } from '../../src/constants/tunings';
import en from '../../src/locales/en.json';
import es from '../../src/locales/es.json';

const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`)
  );

const listPlaceholders = (messages) =>
  Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, text.match(/{{\w+/g)?.sort() ?? []])
  );

const KEYS = flattenMessages(en).map(([key]) => key.replace(/_(one|other)$/, ''));
const listMissingKeys = (keys) => keys.filter((key) => !KEYS.includes(key));

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

test('every key that the source spells out exists', () => {
  const usedKeys = readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => [...readFileSync(`src/${path}`, 'utf8').matchAll(/\bt\('([\w.]+)'/g)])
    .map((match) => match[1]);
  expect(usedKeys.length).toBeGreaterThan(50);
  expect(listMissingKeys(usedKeys)).toEqual([]);
});

test.each([
  ['guitars', INSTRUMENTS],
  ['scales', SCALES],
  ['tunings', TUNINGS],
])('all %s have names', (section, catalog) => {
  expect(listMissingKeys(catalog.map(({ id }) => `${section}.${id}`))).toEqual([]);
});
