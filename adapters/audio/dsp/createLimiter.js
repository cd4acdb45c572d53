/** A peak limiter with instant attack. Look-ahead would add latency to every touch. */
export function createLimiter(sampleRate) {
  'worklet';
  const CEILING = 0.97;
  const RELEASE_PER_FRAME = 1 / (0.15 * sampleRate);
  const state = { gain: 1 };

  function process(buffer, frameCount) {
    let gain = state.gain;
    const releaseStep = (1 - gain) * RELEASE_PER_FRAME;
    for (let frame = 0; frame < frameCount; frame++) {
      gain += releaseStep;
      let sample = buffer[frame] * gain;
      if (sample > CEILING || sample < -CEILING) {
        const reduction = CEILING / Math.abs(sample);
        gain *= reduction;
        sample *= reduction;
      }
      buffer[frame] = sample;
    }
    state.gain = gain;
  }

  return { process };
}
