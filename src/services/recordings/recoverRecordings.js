import { DEFAULT_INSTRUMENT_ID } from '../../constants/instruments';
import {
  getAudioPath,
  listRecordingIds,
  readAudioInfo,
  readMetadata,
  readTimeline,
} from './recordingFiles';

/** Stands in when both the index entry and the metadata file of a take are gone. */
async function describeOrphan(id, name) {
  const { events } = await readTimeline(id);
  return {
    id,
    name,
    source: events.length > 0 ? 'simulator' : 'live',
    createdAt: new Date().toISOString(),
    audioPath: getAudioPath(id),
    presetSnapshot: [],
    instrumentId: DEFAULT_INSTRUMENT_ID,
    state: 'recording',
  };
}

async function recoverRecording(id, indexEntry, orphanName) {
  const recording =
    (await readMetadata(id)) ?? indexEntry ?? (await describeOrphan(id, orphanName));
  if (recording.state !== 'recording') return recording;

  const { durationMs } = await readAudioInfo(recording.audioPath);
  return { ...recording, state: 'failed', durationMs };
}

/**
 * The recordings that have an audio file among `paths`, newest first. Takes that the index lacks
 * come back from their files, and takes that were cut short are marked 'failed'. Nothing is
 * written, so this works on a full disk too.
 */
export async function recoverRecordings(paths, index, orphanName) {
  const entries = new Map(index.map((entry) => [entry.id, entry]));
  const recordings = [];
  for (const id of listRecordingIds(paths)) {
    const entry = entries.get(id);
    const isComplete = entry !== undefined && entry.state !== 'recording';
    recordings.push(isComplete ? entry : await recoverRecording(id, entry, orphanName));
  }
  return recordings.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
