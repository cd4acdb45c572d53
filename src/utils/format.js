/** formatSigned(2) => '+2'; formatSigned(-2) => '−2' */
export function formatSigned(value) {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}

/** formatDuration(65400) => '1:05' */
export function formatDuration(ms) {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** formatFactor(1.5) => '1.5×'; formatFactor(1.25) => '1.25×' */
export const formatFactor = (factor) => `${factor.toFixed(2).replace(/0$/, '')}×`;

/** Joins note names or degrees with en spaces, since they run together with ordinary ones. */
export const formatSymbolList = (symbols) => symbols.join('\u2002');
