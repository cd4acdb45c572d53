/** An echo. A new time crossfades between two taps, since sweeping one tap would bend the pitch. */
export function createDelay(sampleRate) {
  'worklet';
  const MAX_SECONDS = 1.5;
  const CROSSFADE_FRAMES = Math.round(0.03 * sampleRate);
  const line = new Float32Array(Math.pow(2, Math.ceil(Math.log2(MAX_SECONDS * sampleRate + 1))));
  const state = { writeIndex: 0, tap: 0, previousTap: 0, fadeFrames: 0 };

  function updateTap(params) {
    const tap = Math.round((params.time * sampleRate) / 1000);
    if (tap === state.tap || state.fadeFrames > 0) return;
    state.previousTap = state.tap || tap;
    state.tap = tap;
    state.fadeFrames = CROSSFADE_FRAMES;
  }

  function process(buffer, frameCount, from, to) {
    updateTap(to);
    const mask = line.length - 1;
    const { tap, previousTap } = state;
    const mixStep = (to.mix - from.mix) / frameCount;
    const feedbackStep = (to.feedback - from.feedback) / frameCount;
    let { writeIndex, fadeFrames } = state;
    let { mix, feedback } = from;

    for (let frame = 0; frame < frameCount; frame++) {
      const dry = buffer[frame];
      let echo = line[(writeIndex - tap) & mask];
      if (fadeFrames > 0) {
        echo += ((line[(writeIndex - previousTap) & mask] - echo) * fadeFrames) / CROSSFADE_FRAMES;
        fadeFrames--;
      }
      line[writeIndex] = dry + echo * feedback;
      buffer[frame] = dry + (echo - dry) * mix;
      writeIndex = (writeIndex + 1) & mask;
      mix += mixStep;
      feedback += feedbackStep;
    }

    state.writeIndex = writeIndex;
    state.fadeFrames = fadeFrames;
  }

  return { process };
}
