export function createChorus(sampleRate, parts) {
  'worklet';
  const delay = parts.createModulatedDelay(sampleRate, { centerMs: 16, sweepMs: 4 });

  function process(buffer, frameCount, from, to) {
    delay.controls.rate = to.rate;
    delay.controls.depth = to.depth;
    delay.controls.mix = to.mix;
    delay.process(buffer, frameCount);
  }

  return { process };
}
