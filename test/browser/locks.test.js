import { goBack, hearMidi, openPlay, pickOption, readNeck } from './support/app';
import { expect, test } from './support/fixtures';

for (const [mode, picker, optionId] of [
  ['solo', 'pick-guitar', 'overdrive'],
  ['scales', 'pick-scale', 'whole-tone'],
  ['chords', 'pick-chord', 'm9'],
]) {
  test(`the locked option ${optionId} leads to VIP, and Play works after it`, async ({
    page,
    touch,
  }) => {
    await openPlay(page, { mode });
    await pickOption(page, picker, optionId);
    await expect(page).toHaveURL('/vip');
    await goBack(page);
    const neck = await readNeck(page);
    expect(await hearMidi(page, () => touch.tapPoint(neck.getCellPoint(6, 5)))).toBeCloseTo(45, 1);
  });
}

test('a direct link to a VIP lesson leads to VIP', async ({ page }) => {
  await page.goto('/lessons/guide-tones');
  await expect(page.getByTestId('buy')).toBeVisible();
  await expect(page.getByTestId('lesson-demo')).toHaveCount(0);
});

test('the production build says that it has no store, and "Offline" without a connection', async ({
  page,
  context,
}) => {
  await page.goto('/vip', { waitUntil: 'networkidle' });
  await expect(page.getByText('The store is not available in this build.')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByTestId('buy')).toHaveText('Offline');
});
