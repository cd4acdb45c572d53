/** Adds the live input at its gain and reports its peak level. A gain of 0 means closed. */
export function createInputStage(sampleRate, postMessage) {
  'worklet';
  const METER_INTERVAL_FRAMES = sampleRate / 15;
  const state = { gain: 0, targetGain: 0, peak: 0, meteredFrames: 0 };

  function setGain(gain) {
    state.targetGain = gain;
    if (gain === 0) state.gain = 0;
  }

  function updateMeter(peak, frameCount) {
    state.peak = Math.max(state.peak, peak);
    state.meteredFrames += frameCount;
    if (state.meteredFrames < METER_INTERVAL_FRAMES) return;
    postMessage({ type: 'inputLevel', level: state.peak });
    state.peak = 0;
    state.meteredFrames = 0;
  }

  function render(inputChannels, output, frameCount) {
    if (state.targetGain === 0 || inputChannels.length === 0) return;
    // The guitar may be on either input of a two-channel interface.
    const left = inputChannels[0];
    const right = inputChannels[1] ?? left;
    const gainStep = (0.25 * (state.targetGain - state.gain)) / frameCount;
    let gain = state.gain;
    let peak = 0;
    for (let frame = 0; frame < frameCount; frame++) {
      const sample = (left[frame] + right[frame]) * 0.5 * gain;
      output[frame] += sample;
      if (sample > peak) peak = sample;
      else if (-sample > peak) peak = -sample;
      gain += gainStep;
    }
    state.gain = gain;
    updateMeter(peak, frameCount);
  }

  return { setGain, render };
}
