import { parseName } from '../../src/utils/names';

test.each([
  ['  My \t riff\n', 'My riff'],
  ['Cancio\u0301n 🎸', 'Canción 🎸'],
  ['../a/b', '../a/b'],
  ['🎸'.repeat(40), '🎸'.repeat(40)],
])('%j is stored as %j', (text, name) => {
  expect(parseName(text, 40)).toEqual({ name });
});

test.each(['', '   ', '\u3000\u200b'])('%j is empty', (text) => {
  expect(parseName(text, 40)).toEqual({ error: 'nameEmpty' });
});

test('a name one character over the limit is refused', () => {
  expect(parseName('a'.repeat(41), 40)).toEqual({ error: 'nameTooLong' });
});
