import { initializeI18n } from '../../src/services/i18n';
import { createExporter } from '../../src/services/recordings/createExporter';
import { createLibrary } from '../../src/services/recordings/createLibrary';
import { createRecorder } from '../../src/services/recordings/createRecorder';
import { openDocuments } from '../../src/services/storage/openDocuments';
import { createAudioEngineStandIn } from '../standIns/createAudioEngineStandIn';
import { createEncoderStandIn } from '../standIns/createEncoderStandIn';

const TAKE_DETAILS = { source: 'simulator', instrumentId: 'classical', presetSnapshot: [] };

/** The fakes resolve in microtasks, so one macrotask lets all pending work finish. */
export const flushTasks = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Starts the storage and recording services on the fake disk, as a launch of the app does. */
export async function launchServices(sampleRate = 8000) {
  initializeI18n();
  const outcomes = [];
  const saveErrors = [];
  const { documents } = await openDocuments((error) => saveErrors.push(error));
  const { session } = createAudioEngineStandIn(sampleRate);
  const encoder = createEncoderStandIn();
  const library = createLibrary(documents);
  const recorder = createRecorder(library, (outcome) => outcomes.push(outcome));
  const exporter = createExporter(documents.exportJobs, encoder);
  await library.loadRecordings();
  await exporter.failInterruptedJobs();

  const startTake = () => recorder.startTake(session, TAKE_DETAILS);

  async function captureSeconds(seconds) {
    const events = [{ tMs: 100, string: 6, fret: 5, midi: 45, velocity: 96 }];
    session.onChunk?.({ pcm: new Int16Array(seconds * sampleRate).fill(1000), events });
    await flushTasks();
  }

  async function recordTake(seconds) {
    await startTake();
    await captureSeconds(seconds);
    await recorder.stopTake();
    return library.index.getState()[0];
  }

  const exportTake = (recording, format, options) =>
    exporter.exportRecording(recording, format, {
      onProgress() {},
      signal: new AbortController().signal,
      ...options,
    });

  return {
    documents,
    session,
    encoder,
    library,
    recorder,
    outcomes,
    saveErrors,
    startTake,
    captureSeconds,
    recordTake,
    exportTake,
    listRecordings: library.index.getState,
  };
}
