import { randomUUID } from 'expo-crypto';
import sanitizeFileName from 'sanitize-filename';
import { INSTRUMENTS } from '../../constants/instruments';
import { EXPORT_FORMATS, MIDI_PROGRAMS } from '../../constants/recordings';
import { createNoteEvents } from '../../music/noteEvents';
import { getById, removeById, upsertById } from '../../utils/collections';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { deleteFile, getFileSize, shareFile, writeBytes } from '../files/fileStore';
import { createMidiFile } from './createMidiFile';
import { getExportPath, readTimeline } from './recordingFiles';

/** createShareName('../a/b', 'mp3') => 'a_b.mp3' */
function createShareName(name, format) {
  // A leading dot would hide the file, and Android's URI parser rejects brackets and carets.
  const baseName = sanitizeFileName(name, { replacement: '_' })
    .replace(/[[\]^]/g, '_')
    .replace(/^[._\s]+/, '');
  return `${baseName || 'Amberfret'}.${format}`;
}

async function writeMidiExport({ id, durationMs, instrumentId }) {
  const { events } = await readTimeline(id);
  const program = MIDI_PROGRAMS[getById(INSTRUMENTS, instrumentId).type];
  const path = getExportPath(id, 'mid');
  await writeBytes(
    path,
    0,
    createMidiFile({ notes: createNoteEvents(events, durationMs), durationMs, program })
  );
  return path;
}

/** Runs export jobs one at a time. Only a job that is 'done' keeps a file. */
export function createExporter(jobStore, encoder) {
  const enqueueTask = createTaskQueue();
  const saveJob = (job) => jobStore.update((jobs) => upsertById(jobs, job));
  const deleteOutput = (job) => deleteFile(getExportPath(job.recordingId, job.format));

  async function failJob(job, error) {
    await deleteOutput(job);
    await saveJob({ ...job, status: 'error', error });
  }

  async function runJob(recording, format, onProgress, signal) {
    const previousJob = jobStore
      .getState()
      .find((job) => job.recordingId === recording.id && job.format === format);
    if (previousJob?.status === 'done' && (await getFileSize(previousJob.outputPath)) > 0) {
      return previousJob.outputPath;
    }
    const job = {
      id: previousJob?.id ?? randomUUID(),
      recordingId: recording.id,
      format,
      status: 'running',
      progress: 0,
      outputPath: null,
      error: null,
    };
    await saveJob(job);
    try {
      await deleteOutput(job);
      const outputPath =
        format === 'mid'
          ? await writeMidiExport(recording)
          : await encoder.encode(recording.audioPath, format, onProgress, signal);
      await saveJob({ ...job, status: 'done', progress: 1, outputPath });
      return outputPath;
    } catch (error) {
      await failJob(job, String(error));
      if (signal.aborted) await jobStore.update((jobs) => removeById(jobs, job.id));
      throw error;
    }
  }

  return {
    /** Encodes if necessary and opens the share sheet. Rejects on an error or when `signal` aborts. */
    async exportRecording(recording, format, { onProgress, signal }) {
      const outputPath = await enqueueTask(() => runJob(recording, format, onProgress, signal));
      if (signal.aborted) return;
      await shareFile(outputPath, createShareName(recording.name, format), EXPORT_FORMATS[format]);
    },

    /** At launch, a job that is still running was cut short by a kill. */
    failInterruptedJobs: () =>
      enqueueTask(() => {
        const jobs = jobStore.getState().filter((job) => job.status === 'running');
        // A job whose cleanup fails stays as it is, for the next launch.
        return Promise.allSettled(
          jobs.map((job) => failJob(job, 'The app stopped during the export'))
        );
      }),
  };
}
