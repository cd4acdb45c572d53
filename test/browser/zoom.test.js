import { getCenter, hearMidi, openPlay, pickOption, readDocument, readNeck } from './support/app';
import { measurePeak } from '../support/analysis';
import { captureAudio } from './support/audioTap';
import { expect, test } from './support/fixtures';

const OPEN_MIDIS = [64, 59, 55, 50, 45, 40];
const A_MINOR_PENTATONIC = { 9: 'A', 0: 'C', 2: 'D', 4: 'E', 7: 'G' };

const getNumberRowPoint = (neck, x) => ({ x, y: neck.board.bottom + 8 });

test('acceptance 3: at 2.5x and scrolled, every highlight fits the scale and its fret', async ({
  page,
  touch,
}) => {
  await openPlay(page, { root: 0, scaleId: 'major' });
  await page.getByTestId('mode-scales').tap();
  await pickOption(page, 'pick-root', 9);
  await pickOption(page, 'pick-scale', 'minor-pentatonic');
  for (let count = 0; count < 4; count++) await page.getByTestId('zoom-in').tap();
  await expect(page.getByTestId('zoom-level')).toHaveText('2.5×');
  const before = await readNeck(page);
  await touch.dragFinger(getNumberRowPoint(before, 700), getNumberRowPoint(before, 267));

  const neck = await readNeck(page);
  expect(before.wireXs[5] - neck.wireXs[5]).toBeCloseTo(433, -0.5);
  expect(neck.markers).toHaveLength(51);
  for (const { string, fret, label, x, y, width, height } of neck.markers) {
    const center = neck.getCellPoint(string, fret);
    expect(label).toBe(A_MINOR_PENTATONIC[(OPEN_MIDIS[string - 1] + fret) % 12]);
    expect(Math.hypot(x - center.x, y - center.y)).toBeLessThan(1.5);
    expect(width).toBeCloseTo(height, 1);
  }
});

test('acceptance 4: fret 19 sounds, and there is no fret 20', async ({ page, touch }) => {
  await openPlay(page);
  const strip = await getCenter(page.getByTestId('neck-strip'));
  await touch.dragFinger(strip, { ...strip, x: 840 });
  const neck = await readNeck(page);
  expect(await hearMidi(page, () => touch.tapPoint(neck.getCellPoint(1, 19)))).toBeCloseTo(83, 1);

  await touch.dragFinger(getNumberRowPoint(neck, 700), getNumberRowPoint(neck, 100));
  const { wireXs, board } = await readNeck(page);
  expect(wireXs).toHaveLength(20);
  expect(wireXs[19]).toBeCloseTo(board.right, 0);
});

test('a pinch on the strings zooms about its midpoint', async ({ page, touch }) => {
  await openPlay(page, { zoom: 1 });
  const { x, y } = (await readNeck(page)).getCellPoint(3, 7);
  await touch.pressFinger(0, { x: x - 60, y });
  await touch.pressFinger(1, { x: x + 60, y });
  await touch.moveFingers({ 0: { x: x - 120, y }, 1: { x: x + 120, y } });
  await expect(page.getByTestId('zoom-level')).toHaveText('2.0×');
  expect((await readNeck(page)).getCellPoint(3, 7).x).toBeCloseTo(x, -0.5);
});

test('dragging the neck strip is silent', async ({ page, touch }) => {
  await openPlay(page);
  const strip = await getCenter(page.getByTestId('neck-strip'));
  expect(
    measurePeak(await captureAudio(page, () => touch.dragFinger(strip, { x: 700, y: 150 })))
  ).toBe(0);
});

test('a wheel scrolls, and zooms with Control held', async ({ page }) => {
  await openPlay(page);
  const { wireXs } = await readNeck(page);
  await page.mouse.move(400, 150);
  await page.mouse.wheel(100, 0);
  await expect.poll(async () => (await readNeck(page)).wireXs[5]).toBe(wireXs[5] - 100);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);
  await expect(page.getByTestId('zoom-level')).toHaveText('1.8×');
});

test('the zoom survives a relaunch', async ({ page }) => {
  await openPlay(page);
  await page.getByTestId('zoom-in').tap();
  await expect.poll(async () => (await readDocument(page, 'playSettings')).zoom).toBe(1.75);
  await page.reload();
  await expect(page.getByTestId('zoom-level')).toHaveText('1.75×');
});
