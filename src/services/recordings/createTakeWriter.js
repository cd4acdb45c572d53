import { MAX_RECORDING_MINUTES } from '../../constants/recordings';
import { writeBytes } from '../files/fileStore';
import { appendTimeline, getFrameOffset, writeAudioHeader } from './recordingFiles';

const PEAKS_PER_SECOND = 20;

/** The peak of each twentieth of a second, from 0 to 255. */
function computePeaks(pcm, sampleRate) {
  const peaks = Array(Math.ceil((pcm.length * PEAKS_PER_SECOND) / sampleRate)).fill(0);
  const peaksPerFrame = peaks.length / pcm.length;
  // Every fourth sample is enough for a picture, and this runs on the thread that handles touches.
  for (let frame = 0; frame < pcm.length; frame += 4) {
    const index = Math.floor(frame * peaksPerFrame);
    peaks[index] = Math.max(peaks[index], Math.abs(pcm[frame]) >> 7);
  }
  return peaks;
}

/** Appends capture chunks to a recording's files, up to the time limit. Keeps none in memory. */
export function createTakeWriter(recording, sampleRate) {
  const maxFrameCount = MAX_RECORDING_MINUTES * 60 * sampleRate;
  let frameCount = 0;

  return {
    async appendChunk({ pcm: chunkPcm, events }) {
      const pcm = chunkPcm.slice(0, maxFrameCount - frameCount);
      await writeBytes(recording.audioPath, getFrameOffset(frameCount), new Uint8Array(pcm.buffer));
      frameCount += pcm.length;
      // With its header always current, the file plays as it is after a kill.
      await writeAudioHeader(recording.audioPath, { frameCount, sampleRate });
      await appendTimeline(recording.id, { events, peaks: computePeaks(pcm, sampleRate) });
    },
    getElapsedMs: () => (1000 * frameCount) / sampleRate,
    isFull: () => frameCount === maxFrameCount,
  };
}
