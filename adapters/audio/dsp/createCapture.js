/** The recording tap: posts 16-bit chunks with the voice events that fall in them. */
export function createCapture(sampleRate, postMessage) {
  'worklet';
  const CHUNK_SECONDS = 0.5;
  const pcm = new Int16Array(Math.round(CHUNK_SECONDS * sampleRate));
  let isActive = false;
  let events = [];
  let bufferedFrames = 0;
  let capturedFrames = 0;

  function getTimeMs() {
    return Math.round((capturedFrames * 1000) / sampleRate);
  }

  function flush() {
    postMessage({ type: 'captureChunk', pcm: pcm.slice(0, bufferedFrames), events });
    events = [];
    bufferedFrames = 0;
  }

  function start() {
    isActive = true;
    capturedFrames = 0;
  }

  function stop() {
    if (isActive) flush();
    isActive = false;
  }

  function write(buffer, frameCount) {
    if (!isActive) return;
    if (bufferedFrames + frameCount > pcm.length) flush();
    for (let frame = 0; frame < frameCount; frame++) {
      pcm[bufferedFrames + frame] = buffer[frame] * 32767;
    }
    bufferedFrames += frameCount;
    capturedFrames += frameCount;
  }

  function logNoteStart({ string, fret, midi, velocity }) {
    if (isActive) events.push({ tMs: getTimeMs(), string, fret, midi, velocity });
  }

  function logNoteEnd(string) {
    if (isActive) events.push({ tMs: getTimeMs(), string });
  }

  return { start, stop, write, logNoteStart, logNoteEnd };
}
