/** An equal mix gives the deepest notches, so the flanger has no mix knob. */
export function createFlanger(sampleRate, parts) {
  'worklet';
  return parts.createModulatedDelay(sampleRate, { centerMs: 3, sweepMs: 2.5, mix: 0.5 });
}
