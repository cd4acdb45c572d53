import { clamp } from '../../utils/math';

/** How far a knob is turned, from 0 to 1. Times and rates turn by ratio, as they are heard. */
export function convertValueToTurn({ min, max, isLogarithmic }, value) {
  return isLogarithmic ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min);
}

export function convertTurnToValue({ min, max, isLogarithmic }, turn) {
  return clamp(isLogarithmic ? min * (max / min) ** turn : min + (max - min) * turn, min, max);
}

export function formatParamValue({ unit }, value, t) {
  if (unit === 'percent') return t('units.percent', { value: Math.round(100 * value) });
  return t(`units.${unit}`, { value: unit === 'hertz' ? value.toFixed(2) : Math.round(value) });
}
