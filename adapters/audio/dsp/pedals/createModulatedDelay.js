/**
 * A short delay that a sine sweeps by up to `sweepMs` around `centerMs`. A pedal sets `controls`
 * before each block, and the block ramps to them.
 */
export function createModulatedDelay(sampleRate, options) {
  'worklet';
  const centerFrames = (options.centerMs * sampleRate) / 1000;
  const sweepFrames = (options.sweepMs * sampleRate) / 1000;
  const line = new Float32Array(Math.pow(2, Math.ceil(Math.log2(centerFrames + sweepFrames + 2))));
  const state = { writeIndex: 0, phase: 0, delayFrames: centerFrames, mix: 0, feedback: 0 };
  const controls = { rate: 0, depth: 0, mix: 0.5, feedback: 0 };

  function process(buffer, frameCount) {
    const mask = line.length - 1;
    state.phase = (state.phase + (controls.rate * frameCount) / sampleRate) % 1;
    const endDelay =
      centerFrames + sweepFrames * controls.depth * Math.sin(2 * Math.PI * state.phase);
    const readStep = 1 - (endDelay - state.delayFrames) / frameCount;
    let writeIndex = state.writeIndex;
    let readPosition = writeIndex + line.length - state.delayFrames;
    let { mix, feedback } = state;
    const mixStep = (controls.mix - mix) / frameCount;
    const feedbackStep = (controls.feedback - feedback) / frameCount;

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
    state.mix = controls.mix;
    state.feedback = controls.feedback;
  }

  return { controls, process };
}
