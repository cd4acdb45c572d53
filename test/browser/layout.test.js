import { readNeck, seedDocuments, waitForNeck } from './support/app';
import { expect, test } from './support/fixtures';
import { startTake } from './support/recordings';

const SIZES = [
  [640, 360],
  [667, 375],
  [844, 390],
  [1280, 800],
  [375, 667],
];

// The longest labels that the bars can hold.
const PLAY_SETTINGS = {
  instrumentId: 'overdrive',
  tuningId: 'half-step-down',
  transpose: -12,
  root: 8,
  scaleId: 'diminished-whole-half',
  chordTypeId: 'mmaj7',
  recentChords: [1, 3, 6].map((root) => ({ root, chordTypeId: 'm7b5' })),
};

/** Runs in the page. Describes each toolbar control that is too small, off screen or overlapped. */
function listLayoutProblems() {
  const selector =
    '[data-testid]:is([role=button], [role=radio], [role=switch], [role=slider]), [data-testid=fretboard], [data-testid=neck-strip]';
  const boxes = [...document.querySelectorAll(selector)]
    .filter(
      (element) =>
        !element.closest('[aria-hidden=true]') && element.dataset.testid !== 'recent-chord'
    )
    .map((element) => ({
      name: element.dataset.testid,
      ...element.getBoundingClientRect().toJSON(),
    }));
  const isOverlapping = (a, b) =>
    a.left + 1 < b.right && b.left + 1 < a.right && a.top + 1 < b.bottom && b.top + 1 < a.bottom;

  return boxes.flatMap((box, index) => [
    ...(box.height < 40 && box.name !== 'neck-strip' ? [`${box.name} is too small`] : []),
    ...(box.left < 0 || box.top < 0 || box.right > innerWidth || box.bottom > innerHeight
      ? [`${box.name} is off screen`]
      : []),
    ...boxes
      .slice(index + 1)
      .filter((other) => isOverlapping(box, other))
      .map((other) => `${box.name} overlaps ${other.name}`),
  ]);
}

async function expectFitAtEverySize(page) {
  for (const [width, height] of SIZES) {
    await page.setViewportSize({ width, height });
    await expect.poll(() => page.evaluate(listLayoutProblems), `${width}x${height}`).toEqual([]);
    await expect
      .poll(async () => (await readNeck(page)).board.height / 6)
      .toBeGreaterThanOrEqual(40);
  }
}

for (const preferences of [{ language: 'en' }, { language: 'es', noteNameStyle: 'solfege' }]) {
  test.describe(`in ${preferences.language}`, () => {
    test.beforeEach(({ page }) =>
      seedDocuments(page, { preferences, playSettings: PLAY_SETTINGS, license: { vip: true } })
    );

    test('Play fits at every size, in every mode, during a take', async ({ page }) => {
      await page.goto('/play');
      await waitForNeck(page);
      await startTake(page);
      for (const mode of ['solo', 'scales', 'chords']) {
        await page.getByTestId(`mode-${mode}`).tap();
        await expectFitAtEverySize(page);
      }
    });

    test('the lesson player fits at every size', async ({ page }) => {
      await page.goto('/lessons/twelve-bar-shuffle');
      await page.getByTestId('close-introduction').tap();
      await expectFitAtEverySize(page);
    });
  });
}
