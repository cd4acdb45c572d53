import { findOnsets } from '../support/analysis';
import { createPedal } from '../support/mixerRig';
import { getCenter, openPlay, pickOption, readDocument, readNeck, seedPedals } from './support/app';
import { captureAudio } from './support/audioTap';
import { expect, test } from './support/fixtures';

async function openPedalboard(page, pedals = []) {
  await seedPedals(page, pedals);
  await openPlay(page);
  await page.getByTestId('open-pedalboard').tap();
}

async function savePreset(page, name) {
  await page.getByTestId('name-input').fill(name);
  await page.getByTestId('save-name').tap();
}

test('acceptance 5: a reordered chain reloads from its preset', async ({ page, touch }) => {
  await openPedalboard(page);
  await expect(page.getByText('No pedals yet')).toBeVisible();
  await pickOption(page, 'add-pedal', 'delay');
  await pickOption(page, 'add-pedal', 'reverb');
  const handles = page.getByTestId('pedal-handle');
  await touch.dragFinger(await getCenter(handles.nth(1)), await getCenter(handles.first()));
  await expect(page.getByTestId('pedal-name')).toHaveText(['Reverb', 'Delay']);
  await page.getByTestId('open-presets').tap();
  await savePreset(page, 'Clean');
  await page.getByTestId('back-to-pedals').tap();
  await page.getByLabel('Remove Reverb').tap();

  await page.reload();
  await page.getByTestId('open-pedalboard').tap();
  await expect(page.getByTestId('pedal-name')).toHaveText(['Delay']);
  await page.getByTestId('open-presets').tap();
  await page.getByRole('button', { name: /^Clean/ }).tap();
  await expect(page.getByTestId('pedal-name')).toHaveText(['Reverb', 'Delay']);
  expect(await readDocument(page, 'presets')).toMatchObject([
    {
      name: 'Clean',
      pedals: [
        { kind: 'reverb', order: 0 },
        { kind: 'delay', order: 1 },
      ],
    },
  ]);
});

test('a knob turns by a vertical drag and stops at its limit', async ({ page, touch }) => {
  await openPedalboard(page, [createPedal('delay')]);
  const knob = page.getByRole('slider', { name: 'Delay: Feedback' });
  const center = await getCenter(knob.locator('svg'));
  await touch.dragFinger(center, { ...center, y: center.y - 200 });
  await expect(knob).toHaveAttribute('aria-valuetext', '90%');
});

test('a pedal moves without a drag', async ({ page }) => {
  await openPedalboard(page, [createPedal('delay'), createPedal('chorus')]);
  await page.getByRole('slider', { name: 'Position of Delay' }).press('ArrowRight');
  await expect(page.getByTestId('pedal-name')).toHaveText(['Chorus', 'Delay']);
});

test('a ninth pedal is refused with the reason', async ({ page }) => {
  await openPedalboard(
    page,
    Array.from('abcdefgh', (id) => createPedal('chorus', {}, id))
  );
  await page.getByTestId('add-pedal').tap();
  await expect(page.getByRole('alert')).toContainText('holds 8 pedals');
  await expect(page.getByTestId(/^option-/)).toHaveCount(0);
});

test('an empty or overlong preset name is refused with the reason', async ({ page }) => {
  await openPedalboard(page);
  await page.getByTestId('open-presets').tap();
  await savePreset(page, '   ');
  await expect(page.getByRole('alert')).toHaveText('Type a name.');
  await savePreset(page, 'x'.repeat(41));
  await expect(page.getByRole('alert')).toContainText('40 characters or fewer');
  await expect(page.getByTestId('preset-row')).toHaveCount(0);
});

test('a fretboard note is heard through the stored chain', async ({ page, touch }) => {
  await seedPedals(page, [createPedal('delay', { time: 900, feedback: 0, mix: 0.5 })]);
  await openPlay(page, { letRing: false });
  const neck = await readNeck(page);
  const audio = await captureAudio(page, () => touch.tapPoint(neck.getCellPoint(1, 5)), 1.2);
  const [note, echo] = findOnsets(audio);
  expect(echo - note).toBeCloseTo(0.9, 3);
});
