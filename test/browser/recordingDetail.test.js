import { measureMidi, sliceAudio } from '../support/analysis';
import { getCenter, hearMidi, readDocument, seedDocuments } from './support/app';
import { expect, test } from './support/fixtures';
import {
  decodeAudio,
  downloadExport,
  listStoredFiles,
  openListWithTake,
  openStoredTake,
  storeTake,
} from './support/recordings';

async function swipeRow(page, touch) {
  await expect(page.getByTestId('recording-row')).toBeVisible();
  const center = await getCenter(page.getByTestId('recording-row'));
  await touch.dragFinger({ ...center, x: 330 }, { ...center, x: 90 });
}

test.use({ viewport: { width: 375, height: 667 } });

test('acceptance 9: a live take has no MIDI, and exports MP3 and OGG with progress', async ({
  page,
}) => {
  await openStoredTake(page, { seconds: 40, source: 'live' });
  await page.getByTestId('export').tap();
  await expect(page.getByTestId('option-mid')).toBeDisabled();
  await page.getByRole('button', { name: 'Cancel' }).tap();

  for (const format of ['mp3', 'ogg']) {
    const { name, bytes } = await downloadExport(page, format, () =>
      page.waitForFunction(() =>
        /\D[1-9]\d?%/.test(document.querySelector('[data-testid=export-progress]')?.textContent)
      )
    );
    const audio = await decodeAudio(page, bytes);
    expect(name).toBe(`Stored take.${format}`);
    expect(Math.abs(audio.seconds - 40)).toBeLessThan(0.06);
    expect(measureMidi(sliceAudio(audio, 1, 1.3))).toBeCloseTo(57, 1);
    expect(measureMidi(sliceAudio(audio, 39, 39.3))).toBeCloseTo(64, 1);
  }
});

test('an MP3 has 192 kbps', async ({ page }) => {
  await openStoredTake(page, { seconds: 10 });
  const { bytes } = await downloadExport(page, 'mp3');
  expect((8 * bytes.length) / 10 / 192_000).toBeCloseTo(1, 1);
});

test('acceptance 10: half speed from the midpoint keeps the pitch', async ({ page }) => {
  await page.addInitScript(() => {
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      // The tap hears the element through a context of its own, in place of the engine's.
      const context = new AudioContext();
      window.audioTap.context.close();
      context.createMediaElementSource(this).connect(context.destination);
      window.playback = { media: this, context, startSeconds: this.currentTime };
      return play.call(this);
    };
  });
  const readClocks = () =>
    page.evaluate(() => [window.playback.media.currentTime, window.playback.context.currentTime]);
  await openStoredTake(page, { seconds: 20 });
  await page.getByTestId('speed').tap({ position: { x: 1, y: 20 } });
  await page.getByTestId('scrubber').tap();
  await page.getByTestId('toggle-playback').tap();
  await page.waitForFunction(() => window.playback?.media.currentTime > 10.3);

  const [firstPosition, firstClock] = await readClocks();
  expect(await hearMidi(page, () => page.waitForTimeout(2000))).toBeCloseTo(64, 0.7);
  const [lastPosition, lastClock] = await readClocks();
  expect((lastPosition - firstPosition) / (lastClock - firstClock)).toBeCloseTo(0.5, 1);
  expect(await page.evaluate(() => window.playback.startSeconds)).toBeCloseTo(10, 0.5);
});

test('a cancelled export leaves no file', async ({ page }) => {
  await openStoredTake(page, { seconds: 240 });
  await page.getByTestId('export').tap();
  await page.getByTestId('option-mp3').tap();
  await expect.poll(() => listStoredFiles(page)).toContain('take.mp3');
  await page.getByTestId('cancel-export').tap();
  await expect(page.getByTestId('export')).toBeVisible();
  expect((await listStoredFiles(page)).sort()).toEqual(['take.json', 'take.jsonl', 'take.wav']);
});

for (const [name, fileName] of [
  ['../a/b', 'a_b.mid'],
  ['<b>x</b>', 'b_x__b_.mid'],
  ['Canción 🎸', 'Canción 🎸.mid'],
  ['n'.repeat(60), `${'n'.repeat(60)}.mid`],
]) {
  test(`the name ${name} is stored, shown and exported`, async ({ page }) => {
    await openStoredTake(page, { seconds: 2, source: 'simulator' });
    await page.getByTestId('rename-recording').tap();
    await page.getByTestId('name-input').fill(name);
    await page.getByTestId('save-name').tap();
    await expect(page.getByTestId('name-input')).toBeHidden();
    await page.reload();
    await expect(page.getByTestId('recording-name')).toContainText(name);
    expect((await downloadExport(page, 'mid')).name).toBe(fileName);
  });
}

test('a swipe offers Rename, which refuses 61 characters', async ({ page, touch }) => {
  await openListWithTake(page, { seconds: 2 });
  await swipeRow(page, touch);
  await page.getByTestId('swipe-rename').tap();
  await page.getByTestId('name-input').fill('n'.repeat(61));
  await page.getByTestId('save-name').tap();
  await expect(page.getByRole('alert')).toContainText('60 characters or fewer');
});

test('a swipe offers Delete, which asks and then removes the files', async ({ page, touch }) => {
  await openListWithTake(page, { seconds: 2 });
  await swipeRow(page, touch);
  await page.getByTestId('swipe-delete').tap();
  await page.getByTestId('confirm').tap();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);
});

test('a long list scrolls under a finger', async ({ page, touch }) => {
  await openListWithTake(page, { seconds: 1 });
  for (const id of 'abcdefghijkl') await storeTake(page, { id, seconds: 1 });
  await page.reload();
  await expect(page.getByTestId('recording-row').first()).toBeInViewport();
  await touch.dragFinger({ x: 180, y: 480 }, { x: 180, y: 150 });
  await expect(page.getByTestId('recording-row').first()).not.toBeInViewport();
});

test('"Delete all my data" asks, then removes files and settings', async ({ page }) => {
  await seedDocuments(page, { playSettings: { leftHanded: true } });
  await openListWithTake(page, { seconds: 2 });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByTestId('delete-data').tap();
  await page.getByTestId('confirm').tap();
  await expect(page.getByText('Your data was deleted.')).toBeVisible();
  await expect(page.getByTestId('left-handed')).not.toBeChecked();
  expect(await listStoredFiles(page)).toEqual([]);
  expect(await readDocument(page, 'recordings')).toBeUndefined();
});
