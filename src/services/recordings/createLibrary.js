import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { EXPORT_FORMATS } from '../../constants/recordings';
import { getById, removeById, upsertById } from '../../utils/collections';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { deleteFile, listFiles } from '../files/fileStore';
import {
  getAudioPath,
  getExportPath,
  getMetadataPath,
  getTimelinePath,
  readAudioInfo,
  writeAudioHeader,
  writeMetadata,
} from './recordingFiles';
import { recoverRecordings } from './recoverRecordings';

function createDefaultName(recordings) {
  const usedNames = new Set(recordings.map((recording) => recording.name));
  let number = recordings.length + 1;
  while (usedNames.has(t('recordings.defaultName', { number }))) number++;
  return t('recordings.defaultName', { number });
}

/**
 * The user's recordings. Each is described twice, in the index and in a file beside its audio, so
 * that losing either loses nothing. `status` is a store of 'loading', 'ready' or 'error'.
 */
export function createLibrary({ recordings: index, exportJobs }) {
  const status = createStore('loading');
  const enqueueTask = createTaskQueue();
  const serializeCalls =
    (task) =>
    (...args) =>
      enqueueTask(() => task(...args));
  const updateIndex = (recording) => index.update((list) => upsertById(list, recording));

  async function loadRecordings() {
    status.setState('loading');
    try {
      const recordings = await recoverRecordings(
        await listFiles(),
        index.getState(),
        t('recordings.recoveredName')
      );
      const isUnchanged =
        recordings.length === index.getState().length &&
        recordings.every((recording, entryIndex) => recording === index.getState()[entryIndex]);
      if (!isUnchanged) await index.update(() => recordings);
      status.setState('ready');
    } catch {
      status.setState('error');
    }
  }

  async function deleteRecording(id) {
    const exportPaths = Object.keys(EXPORT_FORMATS).map((format) => getExportPath(id, format));
    // The audio goes last: while it exists, an interrupted deletion can be seen and repeated.
    for (const path of [
      ...exportPaths,
      getTimelinePath(id),
      getMetadataPath(id),
      getAudioPath(id),
    ]) {
      await deleteFile(path);
    }
    await exportJobs.update((jobs) => jobs.filter((job) => job.recordingId !== id));
    await index.update((list) => removeById(list, id));
  }

  async function createRecording(details, sampleRate) {
    const id = randomUUID();
    const recording = {
      ...details,
      id,
      name: createDefaultName(index.getState()),
      createdAt: new Date().toISOString(),
      durationMs: 0,
      audioPath: getAudioPath(id),
      state: 'recording',
    };
    try {
      await writeAudioHeader(recording.audioPath, { frameCount: 0, sampleRate });
      await writeMetadata(recording);
    } catch (error) {
      await deleteRecording(id);
      throw error;
    }
    updateIndex(recording);
    return recording;
  }

  async function finishRecording(id) {
    const { durationMs } = await readAudioInfo(getAudioPath(id));
    const recording = { ...getById(index.getState(), id), durationMs, state: 'saved' };
    await updateIndex(recording);
    await writeMetadata(recording);
  }

  async function renameRecording(id, name) {
    const recording = { ...getById(index.getState(), id), name };
    await writeMetadata(recording);
    await updateIndex(recording);
  }

  async function deleteAllFiles() {
    for (const path of await listFiles()) await deleteFile(path);
  }

  return {
    status,
    index,
    loadRecordings: serializeCalls(loadRecordings),
    createRecording: serializeCalls(createRecording),
    finishRecording: serializeCalls(finishRecording),
    renameRecording: serializeCalls(renameRecording),
    deleteRecording: serializeCalls(deleteRecording),
    deleteAllFiles: serializeCalls(deleteAllFiles),
  };
}
