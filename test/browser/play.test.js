import { createRange } from '../../src/utils/math';
import { convertMidiToHz, measureAmplitude, sliceAudio } from '../support/analysis';
import { goBack, hearFinalPeak, hearMidi, openPlay, readNeck, waitForNeck } from './support/app';
import { captureAudio } from './support/audioTap';
import { expect, test } from './support/fixtures';

const OPEN_MIDIS = { 6: 40, 5: 45, 4: 50, 3: 55, 2: 59, 1: 64 };

const measureNote = (audio, midi) =>
  measureAmplitude(sliceAudio(audio, -0.2), convertMidiToHz(midi));

test('acceptance 2: string 6 at fret 5 sounds A2 and shows A', async ({ page, touch }) => {
  await openPlay(page);
  const neck = await readNeck(page);
  expect(await hearMidi(page, () => touch.pressFinger(0, neck.getCellPoint(6, 5)))).toBeCloseTo(
    45,
    1
  );
  await expect(page.getByTestId('marker-6-5')).toHaveText('A');
  await expect(page.getByTestId('note-readout')).toHaveText('A2');
});

test('all 120 cells sound within 10 cents of the formula', async ({ page, touch }) => {
  await openPlay(page, { zoom: 1, letRing: false });
  const neck = await readNeck(page);
  for (const string of createRange(1, 6)) {
    for (const fret of createRange(0, 19)) {
      const midi = await hearMidi(page, () =>
        touch.pressFinger(0, neck.getCellPoint(string, fret))
      );
      await touch.liftFinger(0);
      expect(
        Math.abs(midi - OPEN_MIDIS[string] - fret),
        `string ${string} fret ${fret}`
      ).toBeLessThan(0.1);
    }
  }
});

test('a touch made while the samples load is heard when they arrive', async ({ page, touch }) => {
  const heldRoutes = [];
  await page.route('**/*.wav', (route) => heldRoutes.push(route));
  await page.goto('/play');
  await expect(page.getByTestId('sound-loading')).toBeVisible();
  await touch.tapPoint((await readNeck(page)).getCellPoint(3, 2));
  await expect.poll(() => heldRoutes.length).toBe(22);
  const midi = await hearMidi(page, async () => {
    await Promise.all(heldRoutes.map((route) => route.continue()));
    await waitForNeck(page);
  });
  expect(midi).toBeCloseTo(57, 1);
});

test.describe('when the samples fail to load', () => {
  test.use({ expectedLogPattern: /Failed to load resource/ });

  test('Play says so and loads them on a retry', async ({ page, touch }) => {
    await page.route('**/*.wav', (route) => route.abort());
    await page.goto('/play');
    // Opening Play retries once by itself, before the neck is drawn.
    await expect(page.getByTestId('fretboard')).toBeVisible();
    await expect(page.getByText("The guitar sound didn't load.")).toBeVisible();
    await page.unrouteAll();
    await page.getByRole('button', { name: 'Try again' }).tap();
    await waitForNeck(page);
    const neck = await readNeck(page);
    expect(await hearMidi(page, () => touch.tapPoint(neck.getCellPoint(6, 5)))).toBeCloseTo(45, 1);
  });
});

test('a held note rings on while another finger slides', async ({ page, touch }) => {
  await openPlay(page);
  const neck = await readNeck(page);
  const audio = await captureAudio(page, async () => {
    await touch.pressFinger(0, neck.getCellPoint(6, 3));
    await touch.pressFinger(1, neck.getCellPoint(2, 5));
    await touch.moveFingers({ 1: neck.getCellPoint(2, 7) });
  });
  expect(measureNote(audio, 43)).toBeGreaterThan(0.005);
  expect(measureNote(audio, 66)).toBeGreaterThan(10 * measureNote(audio, 64));
  await expect(page.getByTestId('zoom-level')).toHaveText('1.5×');
});

test('one quick swipe sounds all six strings', async ({ page, touch }) => {
  await openPlay(page);
  const neck = await readNeck(page);
  const audio = await captureAudio(page, () =>
    touch.dragFinger(neck.getCellPoint(6, 2), neck.getCellPoint(1, 2), 1)
  );
  for (const openMidi of Object.values(OPEN_MIDIS))
    expect(measureNote(audio, openMidi + 2)).toBeGreaterThan(0.003);
});

test('with Let ring off, lifting the finger damps the note', async ({ page, touch }) => {
  await openPlay(page);
  const point = (await readNeck(page)).getCellPoint(6, 5);
  expect(await hearFinalPeak(page, () => touch.tapPoint(point))).toBeGreaterThan(0.02);
  await page.getByTestId('let-ring').tap();
  expect(await hearFinalPeak(page, () => touch.tapPoint(point))).toBe(0);
});

test('a cancelled touch damps everything', async ({ page, touch }) => {
  await openPlay(page);
  const neck = await readNeck(page);
  for (const string of [4, 5, 6]) await touch.pressFinger(string, neck.getCellPoint(string, 5));
  expect(await hearFinalPeak(page, touch.cancelFingers)).toBe(0);
  await expect(page.getByTestId(/^marker-/)).toHaveCount(0);
});

test('leaving Play damps everything', async ({ page, touch }) => {
  await openPlay(page);
  await touch.tapPoint((await readNeck(page)).getCellPoint(6, 0));
  expect(await hearFinalPeak(page, () => goBack(page))).toBe(0);
});

test('a mouse plays and slides', async ({ page }) => {
  await openPlay(page);
  const neck = await readNeck(page);
  const [from, to] = [neck.getCellPoint(4, 2), neck.getCellPoint(4, 7)];
  await page.mouse.move(from.x, from.y);
  expect(await hearMidi(page, () => page.mouse.down())).toBeCloseTo(52, 1);
  expect(await hearMidi(page, () => page.mouse.move(to.x, to.y))).toBeCloseTo(57, 1);
});

test('after a rotation, each drawn string is the one that sounds', async ({ page, touch }) => {
  await openPlay(page, { letRing: false });
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(async () => (await readNeck(page)).board.width).toBe(390);
  const neck = await readNeck(page);
  for (const string of createRange(1, 6)) {
    const midi = await hearMidi(page, () => touch.pressFinger(0, neck.getCellPoint(string, 3)));
    await touch.liftFinger(0);
    expect(midi).toBeCloseTo(OPEN_MIDIS[string] + 3, 1);
  }
});

test('a screen reader finds a note by its name and plays it', async ({ page }) => {
  await openPlay(page);
  const cell = page.getByRole('button', { name: 'String 6, fret 5, A', exact: true });
  expect(await hearMidi(page, () => cell.press('Enter'))).toBeCloseTo(45, 1);
});

test('500 quick taps load no file, and tap 501 sounds', async ({ page, touch }) => {
  await openPlay(page, { letRing: false });
  const neck = await readNeck(page);
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  for (const index of createRange(1, 500)) {
    await Promise.all([
      touch.pressFinger(0, neck.getCellPoint((index % 6) + 1, index % 11)),
      touch.liftFinger(0),
    ]);
  }
  expect(await hearMidi(page, () => touch.pressFinger(0, neck.getCellPoint(6, 5)))).toBeCloseTo(
    45,
    1
  );
  expect(requests).toEqual([]);
});

test('with no engine, a touch plays the nearest sample through expo-audio', async ({
  page,
  touch,
}) => {
  await page.addInitScript(() => {
    delete window.AudioWorkletNode;
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      window.playedMedia = this;
      return play.call(this);
    };
  });
  await page.goto('/');
  await page.getByTestId('open-play').tap();
  await touch.tapPoint((await readNeck(page)).getCellPoint(6, 5));
  await page.waitForFunction(() => window.playedMedia?.currentTime > 0);
  const media = await page.evaluate(() => {
    const { src, playbackRate, preservesPitch } = window.playedMedia;
    return { src, playbackRate, preservesPitch };
  });
  expect(media).toEqual({
    src: expect.stringContaining('/acoustic/46.'),
    playbackRate: expect.closeTo(2 ** (-1 / 12), 4),
    preservesPitch: false,
  });
});
