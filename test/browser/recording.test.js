import { createRange } from '../../src/utils/math';
import { findOnsets, measureMidi, sliceAudio } from '../support/analysis';
import { parseMidiNotes } from '../support/parseMidiNotes';
import { getCenter, goBack, hearFinalPeak, openPlay, readDocument, readNeck } from './support/app';
import { expect, test } from './support/fixtures';
import { countOpenTracks, openLiveInput, unplugInterface } from './support/liveInput';
import {
  decodeAudio,
  downloadExport,
  startTake,
  stopTake,
  waitForTakeSeconds,
} from './support/recordings';

async function openOnlyTake(page) {
  await page.goto('/recordings');
  await page.getByTestId('recording-row').tap();
}

test('acceptance 1: a fresh install has no sessions', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('tile-Recordings')).toContainText('No sessions yet');
  await page.getByTestId('tile-Recordings').tap();
  await expect(page.getByRole('button', { name: 'Start playing' })).toBeVisible();
  await expect(page.getByText('No sessions yet').last()).toBeVisible();
  await expect(page.getByTestId('recording-row')).toHaveCount(0);
});

test('acceptance 7: an unplug stops monitoring and saves the partial take', async ({ page }) => {
  await openLiveInput(page, { hasInterface: true });
  await startTake(page);
  await waitForTakeSeconds(page, 2);
  expect(await hearFinalPeak(page)).toBeGreaterThan(0.05);
  await unplugInterface(page);
  await expect(page.getByText('The input was unplugged')).toBeVisible();
  await expect(page.getByText('Saved to Recordings.')).toBeVisible();

  expect(await hearFinalPeak(page)).toBe(0);
  expect(await countOpenTracks(page)).toBe(0);
  const [recording] = await readDocument(page, 'recordings');
  expect(recording).toMatchObject({ source: 'live', state: 'saved' });
  expect(recording.durationMs).toBeGreaterThan(2000);
});

test('acceptance 8: the MIDI of a 10 s take has every touch, within 10 ms', async ({
  page,
  touch,
}) => {
  await openPlay(page);
  const neck = await readNeck(page);
  await page.evaluate(() => {
    // Each touch spans the audio clock from before the app's handler to after it.
    const readClockMs = () => 1000 * window.audioTap.context.currentTime;
    window.touchSpans = [];
    addEventListener('pointerdown', () => window.touchSpans.push([readClockMs()]), true);
    addEventListener('pointerdown', () => window.touchSpans.at(-1).push(readClockMs()));
  });
  await startTake(page);
  const frets = createRange(1, 20).map((index) => (index * 7) % 11);
  for (const fret of frets) {
    await touch.tapPoint(neck.getCellPoint(4, fret));
    await page.waitForTimeout(200 + 40 * fret);
  }
  await waitForTakeSeconds(page, 10);
  const touchSpans = await page.evaluate(() => window.touchSpans.slice(1));
  await stopTake(page);

  await openOnlyTake(page);
  const { notes } = parseMidiNotes((await downloadExport(page, 'mid')).bytes);
  expect(notes.map((note) => note.midi)).toEqual(frets.map((fret) => 50 + fret));
  // The take's start on the audio clock is unknown, so this is the error at the best offset.
  const latestStart = Math.max(...notes.map((note, index) => touchSpans[index][0] - note.tMs));
  const earliestEnd = Math.min(...notes.map((note, index) => touchSpans[index][1] - note.tMs));
  expect((latestStart - earliestEnd) / 2).toBeLessThan(10);
});

test('a take that a kill cuts short is kept, marked and exportable', async ({ page, touch }) => {
  await openPlay(page);
  await startTake(page);
  await touch.tapPoint((await readNeck(page)).getCellPoint(6, 5));
  await waitForTakeSeconds(page, 3);

  await openOnlyTake(page);
  await expect(page.getByText('The app closed during this session.')).toBeVisible();
  const audio = await decodeAudio(page, (await downloadExport(page, 'ogg')).bytes);
  const [onset] = findOnsets(audio);
  expect(audio.seconds).toBeGreaterThanOrEqual(3);
  expect(measureMidi(sliceAudio(audio, onset + 0.1, onset + 0.4))).toBeCloseTo(45, 1);
});

test('the guitar is locked during a take', async ({ page }) => {
  await openPlay(page);
  await startTake(page);
  await expect(page.getByTestId('pick-guitar')).toBeDisabled();
});

test('leaving Play saves the take', async ({ page }) => {
  await openPlay(page);
  await startTake(page);
  await goBack(page);
  await expect(page.getByText('Saved to Recordings.')).toBeVisible();
  await expect(page.getByTestId('tile-Recordings')).toContainText('1 session');
});

test('a drag from string 1 onto Record releases the note and records nothing', async ({
  page,
  touch,
}) => {
  await openPlay(page, { letRing: false });
  const from = (await readNeck(page)).getCellPoint(1, 11);
  const to = await getCenter(page.getByTestId('record'));
  expect(await hearFinalPeak(page, () => touch.dragFinger(from, to))).toBe(0);
  await expect(page.getByTestId('record')).toHaveAccessibleName('Record');
});
