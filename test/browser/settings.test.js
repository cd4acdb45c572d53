import {
  hearMidi,
  openPlay,
  pickOption,
  readNeck,
  seedDocuments,
  waitForNeck,
} from './support/app';
import { expect, test } from './support/fixtures';

const UNISON_TUNING = {
  id: 'custom',
  name: 'All E',
  openNotes: [40, 40, 52, 52, 64, 64],
  custom: true,
};

test('play settings survive a relaunch', async ({ page }) => {
  await openPlay(page);
  await page.getByTestId('mode-scales').tap();
  await pickOption(page, 'pick-guitar', 'electric');
  await pickOption(page, 'pick-tuning', 'dadgad');
  await page.reload();
  await expect(page.getByTestId('mode-scales')).toBeChecked();
  await expect(page.getByTestId('pick-guitar')).toHaveText('Electric');
  await expect(page.getByTestId('marker-6-0')).toHaveText('D');
});

test('a damaged setting falls back without taking the others along', async ({ page }) => {
  await openPlay(page, { zoom: 'wide', scaleId: 'none', mode: 'scales', root: 4 });
  await expect(page.getByTestId('zoom-level')).toHaveText('1.5×');
  await expect(page.getByTestId('pick-root')).toHaveText('E');
});

test('left-handed puts the nut on the right, and string 6 at fret 5 still sounds 45', async ({
  page,
  touch,
}) => {
  await page.goto('/settings');
  await page.getByTestId('left-handed').tap();
  await openPlay(page);
  const neck = await readNeck(page);
  expect(neck.wireXs[0]).toBeGreaterThan(0.9 * neck.board.width);
  expect(await hearMidi(page, () => touch.pressFinger(0, neck.getCellPoint(6, 5)))).toBeCloseTo(
    45,
    1
  );
  const textScaleX = await page
    .getByTestId('marker-6-5')
    .evaluate((marker) => marker.getScreenCTM().a);
  expect(textScaleX).toBe(1);
});

test('Do names reach the neck', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('note-names-solfege').tap();
  await openPlay(page, { mode: 'scales' });
  await expect(page.getByTestId('marker-6-5')).toHaveText('La');
});

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-MX' });

  test('the app starts in Spanish and keeps a chosen language', async ({ page }) => {
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
    await page.getByTestId('language-en').tap();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

test('the tuning editor sounds each step, and the saved tuning plays', async ({ page, touch }) => {
  await openPlay(page);
  await page.getByTestId('pick-tuning').tap();
  await page.getByTestId('new-tuning').tap();
  expect(await hearMidi(page, () => page.getByLabel('Raise string 6').tap())).toBeCloseTo(41, 1);
  await page.getByTestId('name-input').fill('  High  F ');
  await page.getByTestId('save-name').tap();
  await expect(page.getByTestId('pick-tuning')).toHaveText('High F');
  await page.reload();
  await waitForNeck(page);
  const neck = await readNeck(page);
  expect(await hearMidi(page, () => touch.tapPoint(neck.getCellPoint(6, 5)))).toBeCloseTo(46, 1);
});

test('closing the tuning editor over a typed name asks first', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('default-tuning').tap();
  await page.getByTestId('new-tuning').tap();
  await page.getByTestId('name-input').fill('Draft');
  await page.getByTestId('close-sheet').tap();
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expect(page.getByTestId('name-input')).toHaveValue('Draft');
});

test.describe('in a custom tuning where no chord fits', () => {
  test.beforeEach(async ({ page }) => {
    await seedDocuments(page, { tunings: [UNISON_TUNING] });
    await openPlay(page, { mode: 'chords', root: 0, tuningId: UNISON_TUNING.id });
  });

  test('Chords mode says so', async ({ page }) => {
    await expect(page.getByText('No shape in this tuning')).toBeVisible();
  });

  test('the tuning can be renamed', async ({ page }) => {
    await page.getByTestId('pick-tuning').tap();
    await page.getByLabel('Edit All E').tap();
    await page.getByTestId('name-input').fill('Ostrich');
    await page.getByTestId('save-name').tap();
    await expect(page.getByTestId('pick-tuning')).toHaveText('Ostrich');
  });

  test('deleting the tuning returns to standard', async ({ page }) => {
    await page.getByTestId('pick-tuning').tap();
    await page.getByLabel('Edit All E').tap();
    await page.getByRole('button', { name: 'Delete tuning' }).tap();
    await page.getByTestId('confirm').tap();
    await expect(page.getByTestId('pick-tuning')).toHaveText('Standard');
  });
});
