/** Plays a chirp and records the raw input from the same frame on. */
export function createLatencyProbe() {
  'worklet';
  let probe = null;

  function start(chirp, frameCount, onRecorded) {
    probe = { chirp, heard: new Float32Array(frameCount), position: 0, onRecorded };
  }

  function isActive() {
    return probe !== null;
  }

  function process(inputChannels, output, frameCount) {
    if (!probe) return;
    const { chirp, heard, position } = probe;
    for (let frame = 0; frame < frameCount && position + frame < heard.length; frame++) {
      if (position + frame < chirp.length) output[frame] += chirp[position + frame];
      for (let channel = 0; channel < inputChannels.length; channel++) {
        heard[position + frame] += inputChannels[channel][frame];
      }
    }
    probe.position += frameCount;
    if (probe.position < heard.length) return;
    probe.onRecorded(heard);
    probe = null;
  }

  return { start, isActive, process };
}
