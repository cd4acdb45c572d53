import { setTimeout as sleep } from 'node:timers/promises';
import seedrandom from 'seedrandom';
import { LESSONS } from '../../src/constants/lessons';
import { getById } from '../../src/utils/collections';
import { findOnsets, measureMidi, sliceAudio } from '../support/analysis';
import { hearFinalPeak, hearMidi, readDocument, readNeck, seedDocuments } from './support/app';
import { captureAudio } from './support/audioTap';
import { expect, test } from './support/fixtures';
import { openLesson, setTempo } from './support/lessons';

const TEMPO = 1.5;

/** Starts an attempt. Returns a function that waits until a time of the lesson, given as written. */
async function startAttempt(page, lesson) {
  await setTempo(page, 100 * TEMPO);
  await page.evaluate(() => addEventListener('click', () => (window.clickTime = Date.now()), true));
  await page.getByTestId('lesson-attempt').tap();
  const countInMs = (4 * 60_000) / lesson.bpm;
  const clickTime = await page.evaluate(() => window.clickTime);
  return (tMs, offsetMs = 0) =>
    sleep(Math.max(0, clickTime + (countInMs + tMs) / TEMPO + offsetMs - Date.now()));
}

async function playLesson({ page, touch }, lesson, getJitterMs) {
  const neck = await readNeck(page);
  const waitUntil = await startAttempt(page, lesson);
  for (const tMs of new Set(lesson.notes.map((note) => note.tMs))) {
    const notes = lesson.notes.filter((note) => note.tMs === tMs);
    await waitUntil(tMs, getJitterMs());
    await Promise.all(
      notes.map((note, finger) =>
        touch.pressFinger(finger, neck.getCellPoint(note.string, note.fret))
      )
    );
    await Promise.all(notes.map((_, finger) => touch.liftFinger(finger)));
  }
}

const readScore = async (page) =>
  Number(await page.getByTestId('lesson-score').textContent({ timeout: 40_000 }));

test('playing in time scores 100, and the tick and score survive a relaunch', async ({
  page,
  touch,
}) => {
  await openLesson(page, 'The open strings');
  await playLesson({ page, touch }, getById(LESSONS, 'open-strings'), () => 0);
  expect(await readScore(page)).toBe(100);
  await page.goto('/lessons');
  await expect(page.getByTestId('lesson-row').first()).toHaveAccessibleName(/completed, Best 100/);
});

test('two fingers with 80 ms of jitter score 90 or more', async ({ page, touch }) => {
  const random = seedrandom('jitter');
  await openLesson(page, 'Power chords');
  await playLesson({ page, touch }, getById(LESSONS, 'power-chords'), () => 160 * random() - 80);
  expect(await readScore(page)).toBeGreaterThanOrEqual(90);
});

test('playing nothing marks misses, scores 0 and keeps the best score', async ({ page }) => {
  const progress = {
    lessonId: 'power-chords',
    bestScore: 70,
    completed: true,
    updatedAt: '2027-01-02T10:00:00.000Z',
  };
  await seedDocuments(page, { lessonProgress: [progress] });
  await openLesson(page, 'Power chords');
  await startAttempt(page, getById(LESSONS, 'power-chords'));
  await expect(page.getByTestId('highway-missed').first()).toBeAttached();
  await expect(page.getByTestId('lesson-score')).toBeHidden();
  expect(await readScore(page)).toBe(0);
  expect(await readDocument(page, 'lessonProgress')).toMatchObject([{ bestScore: 70 }]);
});

test('sweeping the whole neck scores under 30', async ({ page, touch }) => {
  await openLesson(page, 'The open strings');
  const neck = await readNeck(page);
  await startAttempt(page, getById(LESSONS, 'open-strings'));
  for (let fret = 0; await page.getByTestId('highway-pending').count(); fret = (fret + 1) % 8) {
    await touch.dragFinger(neck.getCellPoint(6, fret), neck.getCellPoint(1, fret), 2);
  }
  expect(await readScore(page)).toBeLessThan(30);
});

test('the neck does not move during an attempt', async ({ page, touch }) => {
  await openLesson(page, 'A first melody');
  const { wireXs, board } = await readNeck(page);
  await page.getByTestId('lesson-attempt').tap();
  await touch.dragFinger({ x: 700, y: board.bottom + 8 }, { x: 200, y: board.bottom + 8 });
  expect((await readNeck(page)).wireXs).toEqual(wireXs);
});

test('a user in DADGAD at +3 hears the demo as written and keeps their settings', async ({
  page,
}) => {
  const playSettings = { tuningId: 'dadgad', transpose: 3 };
  await seedDocuments(page, { playSettings });
  await openLesson(page, 'A first melody');
  const audio = await captureAudio(page, () => page.getByTestId('lesson-demo').tap(), 3.6);
  const beatStarts = [0, 1, 2, 3].map((beat) => findOnsets(audio)[0] + (beat * 60) / 84);
  expect(
    beatStarts.map((start) => Math.round(measureMidi(sliceAudio(audio, start + 0.2, start + 0.5))))
  ).toEqual([48, 50, 52, 53]);
  expect(await readDocument(page, 'playSettings')).toEqual(playSettings);
});

test('stopping the demo silences it', async ({ page }) => {
  await openLesson(page, 'Rolling chords');
  await page.getByTestId('lesson-demo').tap();
  await expect.poll(() => hearFinalPeak(page)).toBeGreaterThan(0.01);
  expect(await hearFinalPeak(page, () => page.getByTestId('lesson-demo').tap())).toBe(0);
});

test('left-handed play and Do names work in a lesson', async ({ page, touch }) => {
  await seedDocuments(page, {
    playSettings: { leftHanded: true },
    preferences: { noteNameStyle: 'solfege' },
  });
  await openLesson(page, 'A first melody');
  await page.getByTestId('close-introduction').tap();
  const neck = await readNeck(page);
  expect(neck.wireXs[0]).toBeGreaterThan(0.8 * neck.board.width);
  expect(await hearMidi(page, () => touch.pressFinger(0, neck.getCellPoint(6, 5)))).toBeCloseTo(
    45,
    1
  );
  await expect(page.getByTestId('marker-6-5')).toHaveText('La');
});
