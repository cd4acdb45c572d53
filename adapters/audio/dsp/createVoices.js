/** Six sample-playing strings. `noteLog` is told when each note starts and stops sounding. */
export function createVoices(sampleRate, noteLog) {
  'worklet';
  // Six strings at full velocity stay just under the limiter.
  const PCM_GAIN = 0.62 / 32768;
  const CROSSFADE_FRAMES = 0.008 * sampleRate;
  const DAMP_FRAMES = 0.06 * sampleRate;
  // Legato enters the new sample after its attack, and early enough to be heard.
  const MIN_LEGATO_SECONDS = 0.08;
  const MAX_LEGATO_FRACTION = 0.25;

  const sampleSets = {};
  const stringVoices = [null, null, null, null, null, null, null];
  /** The string voices, and the replaced or damped voices that are still fading out. */
  const activeVoices = [];

  function loadSampleSet(id, sampleSet) {
    sampleSets[id] = sampleSet;
  }

  function fadeOut(voice, frameCount) {
    voice.targetGain = 0;
    voice.gainStep = voice.gain / frameCount;
  }

  function getLegatoPosition(previousVoice, pcm, pcmRate) {
    const elapsedSeconds = previousVoice ? previousVoice.position / pcmRate : 0;
    const position = Math.max(MIN_LEGATO_SECONDS, elapsedSeconds) * pcmRate;
    return Math.min(position, MAX_LEGATO_FRACTION * pcm.length);
  }

  function playNote(note) {
    const sampleSet = sampleSets[note.sampleSetId];
    const pcm = sampleSet.samples[note.sampleMidi];
    const previousVoice = stringVoices[note.string];
    const gain = note.legato && previousVoice ? previousVoice.targetGain : note.gain * PCM_GAIN;
    const voice = {
      string: note.string,
      pcm,
      position: note.legato ? getLegatoPosition(previousVoice, pcm, sampleSet.sampleRate) : 0,
      positionStep: (note.rate * sampleSet.sampleRate) / sampleRate,
      gain: note.legato ? 0 : gain,
      targetGain: gain,
      gainStep: gain / CROSSFADE_FRAMES,
      framesUntilDamp: ((note.durMs ?? Infinity) * sampleRate) / 1000,
    };
    if (previousVoice) fadeOut(previousVoice, CROSSFADE_FRAMES);
    stringVoices[note.string] = voice;
    activeVoices.push(voice);
    noteLog.logNoteStart(note);
  }

  function dampString(string) {
    if (!stringVoices[string]) return;
    fadeOut(stringVoices[string], DAMP_FRAMES);
    stringVoices[string] = null;
    noteLog.logNoteEnd(string);
  }

  function dampAll() {
    for (let string = 1; string < stringVoices.length; string++) dampString(string);
  }

  /** Adds one voice to `output`. Returns false once the voice is silent for good. */
  function renderVoice(voice, output, frameCount) {
    const pcm = voice.pcm;
    const positionStep = voice.positionStep;
    const maxGainChange = voice.gainStep * frameCount;
    const endGain = Math.min(
      voice.gain + maxGainChange,
      Math.max(voice.gain - maxGainChange, voice.targetGain)
    );
    const gainStep = (endGain - voice.gain) / frameCount;
    const availableFrames = Math.floor((pcm.length - 2 - voice.position) / positionStep);
    const renderedFrames = Math.min(frameCount, availableFrames);
    let position = voice.position;
    let gain = voice.gain;
    for (let frame = 0; frame < renderedFrames; frame++) {
      const index = position | 0;
      const sample = pcm[index];
      output[frame] += (sample + (pcm[index + 1] - sample) * (position - index)) * gain;
      position += positionStep;
      gain += gainStep;
    }
    voice.position = position;
    voice.gain = endGain;
    return renderedFrames === frameCount && endGain > 0;
  }

  function render(output, frameCount) {
    for (let index = activeVoices.length - 1; index >= 0; index--) {
      const voice = activeVoices[index];
      const isSounding = renderVoice(voice, output, frameCount);
      voice.framesUntilDamp -= frameCount;
      const hasEnded = !isSounding || voice.framesUntilDamp <= 0;
      if (hasEnded && stringVoices[voice.string] === voice) dampString(voice.string);
      if (!isSounding) activeVoices.splice(index, 1);
    }
  }

  return { loadSampleSet, playNote, dampString, dampAll, render };
}
