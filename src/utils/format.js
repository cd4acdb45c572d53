/** formatSigned(2) => '+2'; formatSigned(-2) => '−2' */
export function formatSigned(value) {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}
