import { getFileSize, listFiles } from '../../src/services/files/fileStore';
import { readTimeline } from '../../src/services/recordings/recordingFiles';
import { createRange } from '../../src/utils/math';
import { disk } from '../fakes/disk';
import { loadFrozenData } from '../support/frozenData';
import { launchServices } from '../support/launchServices';

const INDEX_KEY = 'amberfret.recordings';

test('format 1 opens whole, and nothing is rewritten', async () => {
  const frozenDocuments = loadFrozenData(1);
  const app = await launchServices();
  for (const [name, data] of Object.entries(frozenDocuments))
    expect(app.documents[name].getState()).toEqual(data);
  expect((await readTimeline('take-1')).events).toMatchObject([
    { tMs: 100, midi: 45 },
    { tMs: 700, string: 6 },
  ]);
  expect(disk.writeCount).toBe(0);
});

describe.each([
  ['fails', false],
  ['is cut short by a kill', true],
])('when each write in turn %s', (_, isKill) => {
  /** Runs `action` once per write that it makes, with the fault on that write, and relaunches. */
  async function checkEachFault(action, checkRelaunch) {
    async function runWithFault(fault) {
      disk.reset();
      const frozenDocuments = loadFrozenData(1);
      const frozenAudio = disk.files.get('/document/recordings/take-1.wav');
      const app = await launchServices();
      disk.injectFault(fault);
      const result = await action(app).catch(() => null);
      return { frozenDocuments, frozenAudio, result, writeCount: disk.writeCount };
    }

    const { writeCount } = await runWithFault(null);
    expect(writeCount).toBeGreaterThan(0);
    for (const index of createRange(0, writeCount - 1)) {
      const { frozenDocuments, frozenAudio, result } = await runWithFault({ index, isKill });
      disk.injectFault(null);
      const app = await launchServices();
      expect(app.listRecordings()).toContainEqual({
        ...frozenDocuments.recordings[0],
        name: expect.any(String),
      });
      expect(app.documents.presets.getState()).toContainEqual(frozenDocuments.presets[0]);
      expect(disk.files.get('/document/recordings/take-1.wav')).toBe(frozenAudio);
      await checkRelaunch(app, result);
    }
  }

  test('a take keeps everything before the fault', async () => {
    async function recordUntilFault(app) {
      let msBeforeFault = 0;
      await app.startTake();
      for (const chunkNumber of createRange(1, 6)) {
        await app.captureSeconds(0.5);
        if (disk.writeCount <= disk.fault?.index) msBeforeFault = 500 * chunkNumber;
      }
      await app.recorder.stopTake();
      return msBeforeFault;
    }
    await checkEachFault(recordUntilFault, (app, msBeforeFault) => {
      const take = app.listRecordings().find(({ id }) => id !== 'take-1');
      expect(take?.durationMs ?? 0).toBeGreaterThanOrEqual(msBeforeFault);
      expect(take?.state).not.toBe('recording');
    });
  });

  test('a rename leaves the old name or the new one', () =>
    checkEachFault(
      (app) => app.library.renameRecording('take-1', 'Renamed'),
      (app) => expect(['Canción 🎸', 'Renamed']).toContain(app.listRecordings()[0].name)
    ));

  test('a preset that was not saved leaves the others', () =>
    checkEachFault(
      (app) =>
        app.documents.presets.commit((presets) => [{ ...presets[0], id: 'new' }, ...presets]),
      (app) => expect(app.documents.presets.getState()).toHaveLength(1)
    ));

  test('an export leaves a whole file or none', () =>
    checkEachFault(
      (app) => app.exportTake(app.listRecordings()[0], 'mp3'),
      async () => {
        const hasFile = (await listFiles()).includes('take-1.mp3');
        expect(await getFileSize('take-1.mp3')).toBe(hasFile ? 4 : 0);
      }
    ));
});

describe('a damaged index', () => {
  let frozenDocuments;

  beforeEach(() => {
    frozenDocuments = loadFrozenData(1);
  });

  test('broken JSON is backed up, and the takes come back from their files', async () => {
    disk.items.set(INDEX_KEY, '{"version":1,"data":[{"id');
    expect((await launchServices()).listRecordings()).toEqual(frozenDocuments.recordings);
    expect(disk.items.get(`${INDEX_KEY}.damaged`)).toBe('{"version":1,"data":[{"id');
  });

  test('an index that cannot be read is never overwritten, and new takes survive', async () => {
    const indexText = disk.items.get(INDEX_KEY);
    disk.unreadableKey = INDEX_KEY;
    await (await launchServices()).recordTake(1);
    expect(disk.items.get(INDEX_KEY)).toBe(indexText);
    expect((await launchServices()).listRecordings()).toHaveLength(2);
  });

  test('audio without an index entry or metadata comes back under a default name', async () => {
    disk.items.delete(INDEX_KEY);
    disk.files.delete('/document/recordings/take-1.json');
    expect((await launchServices()).listRecordings()).toMatchObject([
      { name: 'Recovered session', source: 'simulator', durationMs: 1000 },
    ]);
  });
});

test('a document from a newer release is not overwritten, and the failed save is reported', async () => {
  const newerText = '{"version":2,"data":{}}';
  disk.items.set('amberfret.playSettings', newerText);
  const app = await launchServices();
  await app.documents.playSettings.updateFields({ root: 3 });
  expect([disk.items.get('amberfret.playSettings'), app.saveErrors.length]).toEqual([newerText, 1]);
});

test('one damaged preset does not take the others along', async () => {
  const { presets } = loadFrozenData(1);
  disk.items.set(
    'amberfret.presets',
    JSON.stringify({ version: 1, data: [{ id: 7 }, ...presets] })
  );
  expect((await launchServices()).documents.presets.getState()).toEqual(presets);
});
