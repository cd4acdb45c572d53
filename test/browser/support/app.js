import { expect } from '@playwright/test';
import { measureMidi, measurePeak, sliceAudio } from '../../support/analysis';
import { captureAudio, waitForAudioTap } from './audioTap';

/** Stores documents ({ name: data }) before the first launch. A reload keeps what the app saved. */
export function seedDocuments(page, documents) {
  return page.addInitScript((entries) => {
    for (const [name, data] of entries) {
      const key = `amberfret.${name}`;
      if (!localStorage.getItem(key))
        localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }
  }, Object.entries(documents));
}

export const readDocument = (page, name) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data, `amberfret.${name}`);

export async function waitForNeck(page) {
  await expect(page.getByTestId('fretboard')).toBeVisible();
  await expect(page.getByTestId('sound-loading')).toBeHidden();
  await waitForAudioTap(page);
  await waitForFrames(page);
}

export async function openPlay(page, playSettings = {}) {
  await seedDocuments(page, { playSettings });
  await page.goto('/');
  await page.getByTestId('open-play').tap();
  await waitForNeck(page);
}

export async function pickOption(page, pickerTestId, optionId) {
  await page.getByTestId(pickerTestId).tap();
  await page.getByTestId(`option-${optionId}`).tap();
}

export const goBack = (page) => page.getByTestId('back').last().tap();

/** Animated styles reach the page one frame after their value changes. */
const waitForFrames = (page) =>
  page.evaluate(async () => {
    for (let count = 0; count < 3; count++) await new Promise(requestAnimationFrame);
  });

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Reads the neck from what is drawn, with no use of the app's own geometry. */
export async function readNeck(page) {
  await expect(page.getByTestId('fretboard')).toBeVisible();
  await waitForFrames(page);
  const { wireXs, stringYs, board, markers } = await page.evaluate(() => {
    const queryAll = (prefix) => [...document.querySelectorAll(`[data-testid^="${prefix}"]`)];
    const getMiddle = (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2, width, height };
    };
    return {
      board: queryAll('fretboard')[0].getBoundingClientRect().toJSON(),
      wireXs: queryAll('wire-').map((wire) => getMiddle(wire).x),
      stringYs: [1, 2, 3, 4, 5, 6].map((string) => getMiddle(queryAll(`string-${string}`)[0]).y),
      markers: queryAll('marker-').map((marker) => {
        const [string, fret] = marker.dataset.testid.split('-').slice(1).map(Number);
        return { string, fret, label: marker.textContent, ...getMiddle(marker) };
      }),
    };
  });

  function getCellPoint(string, fret) {
    const openCellX = wireXs[0] - 0.45 * (wireXs[1] - wireXs[0]);
    return {
      x: fret === 0 ? openCellX : (wireXs[fret - 1] + wireXs[fret]) / 2,
      y: stringYs[string - 1],
    };
  }
  return { wireXs, board, markers, getCellPoint };
}

/** The pitch that sounds after `action`, as a fractional MIDI number. */
export async function hearMidi(page, action) {
  return measureMidi(sliceAudio(await captureAudio(page, action, 0.2), -0.12));
}

export const seedPedals = (page, pedals) =>
  seedDocuments(page, { pedals: pedals.map((pedal, order) => ({ ...pedal, order })) });

/** The peak level that remains 0.2 s after `action`. */
export async function hearFinalPeak(page, action) {
  return measurePeak(sliceAudio(await captureAudio(page, action), -0.1));
}
