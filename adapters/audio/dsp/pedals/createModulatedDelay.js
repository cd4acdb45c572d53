/**
 * A short delay that a sine sweeps by up to `sweepMs` around `centerMs`. `options.mix` and
 * `options.feedback` apply where the pedal has no such knob.
 */
export function createModulatedDelay(sampleRate, options) {
  'worklet';
  const centerFrames = (options.centerMs * sampleRate) / 1000;
  const sweepFrames = (options.sweepMs * sampleRate) / 1000;
  const line = new Float32Array(Math.pow(2, Math.ceil(Math.log2(centerFrames + sweepFrames + 2))));
  const state = { writeIndex: 0, phase: 0, delayFrames: centerFrames };

  function process(buffer, frameCount, from, to) {
    const mask = line.length - 1;
    state.phase = (state.phase + (to.rate * frameCount) / sampleRate) % 1;
    const endDelay = centerFrames + sweepFrames * to.depth * Math.sin(2 * Math.PI * state.phase);
    const readStep = 1 - (endDelay - state.delayFrames) / frameCount;
    let writeIndex = state.writeIndex;
    let readPosition = writeIndex + line.length - state.delayFrames;
    let mix = options.mix ?? from.mix;
    let feedback = options.feedback ?? from.feedback;
    const mixStep = ((options.mix ?? to.mix) - mix) / frameCount;
    const feedbackStep = ((options.feedback ?? to.feedback) - feedback) / frameCount;

    for (let frame = 0; frame < frameCount; frame++) {
      const dry = buffer[frame];
      const readIndex = readPosition | 0;
      const sample = line[readIndex & mask];
      const wet = sample + (line[(readIndex + 1) & mask] - sample) * (readPosition - readIndex);
      line[writeIndex] = dry + wet * feedback;
      buffer[frame] = dry + (wet - dry) * mix;
      writeIndex = (writeIndex + 1) & mask;
      readPosition += readStep;
      mix += mixStep;
      feedback += feedbackStep;
    }

    state.writeIndex = writeIndex;
    state.delayFrames = endDelay;
  }

  return { process };
}
