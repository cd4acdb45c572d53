/** The mix stays at half, which gives the deepest notches. */
export function createFlanger(sampleRate, parts) {
  'worklet';
  const delay = parts.createModulatedDelay(sampleRate, { centerMs: 3, sweepMs: 2.5 });

  function process(buffer, frameCount, from, to) {
    delay.controls.rate = to.rate;
    delay.controls.depth = to.depth;
    delay.controls.feedback = to.feedback;
    delay.process(buffer, frameCount);
  }

  return { process };
}
