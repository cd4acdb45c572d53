import {
  convertMidiToHz,
  findOnsets,
  measureAmplitude,
  measureMidi,
  sliceAudio,
} from '../support/analysis';
import { openPlay, pickOption, readNeck } from './support/app';
import { captureAudio } from './support/audioTap';
import { expect, test } from './support/fixtures';

const isSounding = (audio, midi) =>
  measureAmplitude(sliceAudio(audio, -0.25), convertMidiToHz(midi)) > 0.004;
const strumChord = (page) => captureAudio(page, () => page.getByTestId('strum-zone').tap(), 0.5);

test('labels switch between names and degrees', async ({ page }) => {
  await openPlay(page, { mode: 'scales', root: 5, scaleId: 'major' });
  await expect(page.getByTestId('marker-3-3')).toHaveText('B♭');
  await page.getByTestId('show-degrees').tap();
  await expect(page.getByTestId('marker-3-3')).toHaveText('4');
});

test('stepping to a position scrolls it into view', async ({ page }) => {
  await openPlay(page, { mode: 'scales', zoom: 3 });
  await page.getByTestId('previous-position').tap();
  await expect(page.getByTestId('position')).toHaveText('Pos 5');
  await expect(page.getByTestId('marker-4-14')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByTestId('marker-6-17')).toBeInViewport({ ratio: 0.99 });
});

test('the play button sounds the scale from its root', async ({ page }) => {
  await openPlay(page, { mode: 'scales' });
  const audio = await captureAudio(page, () => page.getByTestId('play-scale').tap(), 1.8);
  const [start] = findOnsets(audio);
  const midis = [0, 1, 2, 3, 4, 5].map((index) =>
    measureMidi(sliceAudio(audio, start + 0.26 * index + 0.1, start + 0.26 * index + 0.24))
  );
  expect(midis.map(Math.round)).toEqual([45, 48, 50, 52, 55, 57]);
});

test('changing the guitar ends a scale run', async ({ page }) => {
  await openPlay(page, { mode: 'scales', scaleId: 'major' });
  await page.getByTestId('play-scale').tap();
  await pickOption(page, 'pick-guitar', 'electric');
  await expect(page.getByTestId('play-scale')).toHaveAccessibleName('Play the scale', {
    timeout: 3000,
  });
});

test('B minor strums its five notes, and silences string 6 of the chord before', async ({
  page,
}) => {
  await openPlay(page, { mode: 'chords', root: 4, chordTypeId: 'minor' });
  await strumChord(page);
  await pickOption(page, 'pick-root', 11);
  const audio = await strumChord(page);
  expect([40, 42, 47, 54, 59, 62, 66].filter((midi) => isSounding(audio, midi))).toEqual([
    47, 54, 59, 62, 66,
  ]);
});

test('the third D7 has one barre at fret 5 and two dots at fret 7', async ({ page }) => {
  await openPlay(page, { mode: 'chords', root: 2, chordTypeId: '7' });
  await page.getByTestId('next-voicing').tap();
  await page.getByTestId('next-voicing').tap();
  await expect(page.getByTestId('barre-5')).toBeVisible();
  await expect(page.getByTestId(/^barre-/)).toHaveCount(1);
  await expect(page.getByTestId(/^marker-\d-7$/)).toHaveText(['3', '4']);
  await expect(page.getByTestId('muted-6')).toBeInViewport();
});

test('a transposed chord keeps its shape and is named for what sounds', async ({ page }) => {
  await openPlay(page, { mode: 'chords', root: 0 });
  const { markers } = await readNeck(page);
  await pickOption(page, 'pick-transpose', 2);
  await expect(page.getByTestId('chord-title')).toHaveText('D (C shape)');
  expect((await readNeck(page)).markers).toEqual(markers);
  const audio = await strumChord(page);
  expect([48, 50].filter((midi) => isSounding(audio, midi))).toEqual([50]);
});

test('a progression is one tap per chord, without the chords passed on the way', async ({
  page,
}) => {
  await openPlay(page, { mode: 'chords', root: 0 });
  await pickOption(page, 'pick-root', 7);
  await pickOption(page, 'pick-root', 9);
  await pickOption(page, 'pick-chord', 'minor');
  await pickOption(page, 'pick-root', 5);
  await pickOption(page, 'pick-chord', 'major');
  await expect(page.getByTestId('recent-chord')).toHaveText(['C', 'G', 'Am', 'F']);
  await page.getByTestId('recent-chord').nth(2).tap();
  await expect(page.getByTestId('chord-title')).toHaveText('Am');
});
