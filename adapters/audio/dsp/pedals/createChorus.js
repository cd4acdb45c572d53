export function createChorus(sampleRate, parts) {
  'worklet';
  return parts.createModulatedDelay(sampleRate, { centerMs: 16, sweepMs: 4, feedback: 0 });
}
