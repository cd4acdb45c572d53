import AxeBuilder from '@axe-core/playwright';
import { createPedal } from '../support/mixerRig';
import { openPlay, readNeck, seedPedals } from './support/app';
import { expect, test } from './support/fixtures';
import { attachInput } from './support/liveInput';
import { openListWithTake } from './support/recordings';

// [path, the testID that shows the screen is ready, controls to tap in turn]
const SCREENS = [
  ['/', 'open-play', []],
  [
    '/play',
    'fretboard',
    ['mode-scales', 'pick-scale', 'close-sheet', 'mode-chords', 'pick-tuning', 'new-tuning'],
  ],
  ['/lessons', 'lesson-row', []],
  ['/lessons/two-five-one', 'fretboard', ['lesson-attempt']],
  ['/live', 'monitor', ['open-pedalboard', 'open-presets']],
  ['/recordings', 'recording-row', []],
  ['/recordings/take', 'timeline', ['export', 'delete-recording']],
  ['/settings', 'left-handed', ['open-notices']],
  ['/vip', 'buy', []],
];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

test.use({ viewport: { width: 375, height: 667 } });

for (const [path, readyTestId, controlTestIds] of SCREENS) {
  test(`axe finds no serious violation on ${path}`, async ({ page }) => {
    await attachInput(page, { hasInterface: false });
    await seedPedals(page, [createPedal('delay')]);
    await openListWithTake(page, { seconds: 2 });
    await page.goto(path);
    await expect(page.getByTestId(readyTestId).first()).toBeVisible();
    await expect.poll(() => listSeriousViolations(page)).toEqual([]);
    for (const testId of controlTestIds) {
      await page.getByTestId(testId).tap();
      await expect.poll(() => listSeriousViolations(page), `after ${testId}`).toEqual([]);
    }
  });
}

for (const [reducedMotion, isMoving] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion set to ${reducedMotion}, a plucked string ${isMoving ? 'moves' : 'stays still'}`, async ({
    page,
    touch,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openPlay(page);
    await page.getByTestId('string-6').evaluate(({ firstChild }) => {
      window.transforms = new Set([firstChild.style.transform]);
      new MutationObserver(() => window.transforms.add(firstChild.style.transform)).observe(
        firstChild,
        { attributes: true }
      );
    });
    await touch.tapPoint((await readNeck(page)).getCellPoint(6, 5));
    await expect(page.getByTestId('note-readout')).toHaveText('A2');
    await expect(page.getByTestId('marker-6-5')).toBeHidden();
    expect(await page.evaluate(() => window.transforms.size > 1)).toBe(isMoving);
  });
}
