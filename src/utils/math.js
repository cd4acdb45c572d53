export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** True modulo: modulo(-1, 12) => 11 */
export const modulo = (value, divisor) => ((value % divisor) + divisor) % divisor;

/** Inclusive: createRange(2, 4) => [2, 3, 4] */
export const createRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The integers after `from` up to `to`, in either direction: listSteps(6, 3) => [5, 4, 3] */
export const listSteps = (from, to) =>
  createRange(1, Math.abs(to - from)).map((offset) => from + offset * Math.sign(to - from));
