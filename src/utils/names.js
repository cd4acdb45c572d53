const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

/**
 * Normalizes a name that the user typed. `maxLength` counts code points.
 * parseName('  My   riff ', 40) => { name: 'My riff' }
 * parseName('   ', 40) => { error: 'nameEmpty' }
 */
export function parseName(text, maxLength) {
  const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (!VISIBLE_CHARACTER.test(name)) return { error: 'nameEmpty' };
  if (Array.from(name).length > maxLength) return { error: 'nameTooLong' };
  return { name };
}
