/**
 * Two all-pass diffusers into a four-line feedback delay network. All six lines are segments of one
 * ring buffer that share an index, which keeps eight reverbs affordable without a JIT.
 */
export function createReverb(sampleRate) {
  'worklet';
  const LINE_SECONDS = [0.0047, 0.0127, 0.0297, 0.0371, 0.0437, 0.0533];
  const MEAN_LOOP_SECONDS = 0.041;
  const MIN_DECAY_SECONDS = 0.4;
  const MAX_DECAY_SECONDS = 6;
  const DIFFUSION = 0.65;

  // Line n is written at offset starts[n] and read at starts[n + 1].
  const starts = [0];
  LINE_SECONDS.forEach((seconds, index) => {
    starts.push(starts[index] + Math.round(seconds * sampleRate));
  });
  const ringBuffer = new Float32Array(Math.pow(2, Math.ceil(Math.log2(starts[6] + 1))));
  const state = { index: 0, lowA: 0, lowB: 0 };

  function process(buffer, frameCount, from, to) {
    const ring = ringBuffer;
    const mask = ring.length - 1;
    const decaySeconds =
      MIN_DECAY_SECONDS * Math.pow(MAX_DECAY_SECONDS / MIN_DECAY_SECONDS, to.size);
    // The factor 0.5 makes the Hadamard matrix lossless.
    const loopGain = 0.5 * Math.pow(0.001, MEAN_LOOP_SECONDS / decaySeconds);
    const brightness = Math.pow(0.08, to.damping);
    const mixStep = (to.mix - from.mix) / frameCount;
    let mix = from.mix;
    let { index, lowA, lowB } = state;

    for (let frame = 0; frame < frameCount; frame++) {
      const dry = buffer[frame];
      const secondIndex = (index + starts[1]) & mask;
      const indexA = (index + starts[2]) & mask;
      const indexB = (index + starts[3]) & mask;
      const indexC = (index + starts[4]) & mask;
      const indexD = (index + starts[5]) & mask;

      const firstDelayed = ring[secondIndex];
      const secondDelayed = ring[indexA];
      const firstInput = dry + firstDelayed * DIFFUSION;
      const secondInput = firstDelayed + (secondDelayed - firstInput) * DIFFUSION;
      const diffused = secondDelayed - secondInput * DIFFUSION;
      ring[index] = firstInput;
      ring[secondIndex] = secondInput;

      // Damping two of the four lines is enough, since the matrix mixes them on every pass.
      lowA += (ring[indexB] - lowA) * brightness;
      lowB += (ring[indexC] - lowB) * brightness;
      const lineC = ring[indexD];
      const lineD = ring[(index + starts[6]) & mask];
      const sumAB = lowA + lowB;
      const differenceAB = lowA - lowB + diffused;
      const sumCD = lineC + lineD + diffused;
      const differenceCD = lineC - lineD;
      ring[indexA] = (sumAB + sumCD) * loopGain;
      ring[indexB] = (differenceAB + differenceCD) * loopGain;
      ring[indexC] = (sumAB - sumCD) * loopGain;
      ring[indexD] = (differenceAB - differenceCD) * loopGain;

      buffer[frame] = dry + (sumAB * 0.85 - dry) * mix;
      index = (index - 1) & mask;
      mix += mixStep;
    }

    state.index = index;
    // The offset keeps the filters out of denormal numbers in silence.
    state.lowA = lowA + 1e-20;
    state.lowB = lowB + 1e-20;
  }

  return { process };
}
