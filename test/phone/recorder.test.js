import { listFiles } from '../../src/services/files/fileStore';
import { disk } from '../fakes/disk';
import { flushTasks, launchServices } from '../support/launchServices';

const listExtensions = async () => (await listFiles()).map((path) => path.split('.')[1]).sort();
const TAKE_EXTENSIONS = ['json', 'jsonl', 'wav'];

let app;

beforeEach(async () => {
  app = await launchServices(1000);
});

test('a take is "recording" until it stops, and then "saved"', async () => {
  await app.startTake();
  await app.captureSeconds(1.5);
  expect(app.listRecordings()).toMatchObject([{ state: 'recording' }]);
  await app.recorder.stopTake();
  expect(app.listRecordings()).toMatchObject([
    { state: 'saved', durationMs: 1500, name: 'Session 1' },
  ]);
});

test('a double tap on Record starts one take', async () => {
  await Promise.all([app.startTake(), app.startTake()]);
  expect(app.listRecordings()).toHaveLength(1);
});

test('below 50 MB, recording is refused', async () => {
  disk.freeBytes = 49e6;
  await app.startTake();
  expect([app.outcomes, app.listRecordings()]).toEqual([['noSpace'], []]);
});

test('a take stops and is saved when space runs low', async () => {
  await app.startTake();
  disk.freeBytes = 49e6;
  await app.captureSeconds(0.5);
  expect([app.outcomes, app.listRecordings()]).toMatchObject([
    ['lowSpace'],
    [{ state: 'saved', durationMs: 500 }],
  ]);
});

test('a take stops at exactly 30 minutes', async () => {
  await app.startTake();
  await app.captureSeconds(1799.8);
  await app.captureSeconds(0.5);
  expect([app.outcomes, app.listRecordings()]).toMatchObject([
    ['timeLimit'],
    [{ durationMs: 1_800_000 }],
  ]);
});

test.each(['interruption', 'inputLost'])('an %s event saves the take', async (event) => {
  await app.startTake();
  await app.captureSeconds(1);
  app.session.emit(event);
  await flushTasks();
  expect(app.listRecordings()).toMatchObject([{ state: 'saved', durationMs: 1000 }]);
});

test('two takes of one name export their own content', async () => {
  const takes = [await app.recordTake(1), await app.recordTake(20)];
  for (const { id } of takes) await app.library.renameRecording(id, 'Riff');
  for (const take of app.listRecordings()) await app.exportTake(take, 'mid');
  const sharedFiles = [...disk.files].filter(([uri]) => uri.endsWith('/Riff.mid'));
  expect(new Set(sharedFiles.map(([, bytes]) => bytes.toString('hex'))).size).toBe(2);
});

test('a failed export leaves an "error" job and no partial file', async () => {
  app.encoder.shouldFail = true;
  await expect(app.exportTake(await app.recordTake(1), 'ogg')).rejects.toThrow('encoder failure');
  expect(app.documents.exportJobs.getState()).toMatchObject([{ format: 'ogg', status: 'error' }]);
  expect(await listExtensions()).toEqual(TAKE_EXTENSIONS);
});

test('a cancelled export leaves no job and no partial file', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(app.exportTake(await app.recordTake(1), 'mp3', options)).rejects.toThrow('aborted');
  expect([app.documents.exportJobs.getState(), await listExtensions()]).toEqual([
    [],
    TAKE_EXTENSIONS,
  ]);
});

test('deleting a take removes its files, shared copies and jobs', async () => {
  const take = await app.recordTake(1);
  await app.exportTake(take, 'mp3');
  await app.library.deleteRecording(take.id);
  expect([[...disk.files], app.documents.exportJobs.getState(), app.listRecordings()]).toEqual([
    [],
    [],
    [],
  ]);
});
