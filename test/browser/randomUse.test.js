import seedrandom from 'seedrandom';
import { hearFinalPeak, readDocument, seedDocuments } from './support/app';
import { waitForAudioTap } from './support/audioTap';
import { expect, test } from './support/fixtures';
import { attachInput, countOpenTracks } from './support/liveInput';
import { listStoredFiles, openListWithTake } from './support/recordings';

const ACTION_COUNT = Number(process.env.RANDOM_ACTION_COUNT ?? 150);
const SEED = process.env.RANDOM_SEED ?? 'amberfret';
// Each is a path and the controls that start a take or an export there.
const SCENES = [
  ['/play'],
  ['/play', 'record'],
  ['/live', 'record'],
  ['/recordings/take', 'export', 'option-ogg'],
  ['/lessons/power-chords'],
  ['/'],
];

/** Runs in the page. The centers of all reachable controls, except the one that confirms a deletion. */
function listControlPoints() {
  return [...document.querySelectorAll('button, a, [role=switch], [role=radio], [role=slider]')]
    .filter(
      (element) =>
        element.dataset.testid !== 'confirm' && !element.closest('[data-testid=fretboard]')
    )
    .flatMap((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const point = { x: x + width / 2, y: y + height / 2 };
      return element.contains(document.elementFromPoint(point.x, point.y)) ? [point] : [];
    });
}

function createActions({ page, touch }, random) {
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const pickPoint = () => ({
    x: random() * page.viewportSize().width,
    y: random() * page.viewportSize().height,
  });

  async function tapControl() {
    await touch.tapPoint(pickItem(await page.evaluate(listControlPoints)) ?? pickPoint());
  }

  async function dragTwoFingers() {
    await touch.pressFinger(0, pickPoint());
    await touch.pressFinger(1, pickPoint());
    await touch.moveFingers({ 0: pickPoint(), 1: pickPoint() }, 3);
    if (random() < 0.3) await touch.cancelFingers();
    else await Promise.all([touch.liftFinger(0), touch.liftFinger(1)]);
  }

  function rotateScreen() {
    const { width, height } = page.viewportSize();
    return page.setViewportSize({ width: height, height: width });
  }

  async function relaunchIntoScene() {
    const [path, ...testIds] = pickItem(SCENES);
    await page.goto(path);
    await waitForAudioTap(page);
    for (const testId of testIds) await page.getByTestId(testId).click();
  }

  const tapAnywhere = () => touch.tapPoint(pickPoint());
  const actions = [
    ...Array(8).fill(tapControl),
    ...Array(6).fill(tapAnywhere),
    ...Array(3).fill(dragTwoFingers),
    rotateScreen,
    relaunchIntoScene,
  ];
  return () => pickItem(actions)();
}

/** Leaves through the app's own controls, so that a stuck note or an open microphone would remain. */
async function returnToTabs(page) {
  await expect(async () => {
    for (const testId of ['close-sheet', 'back']) {
      const control = page.getByTestId(testId).last();
      if (await control.isVisible()) await control.click({ timeout: 1000 });
    }
    await expect(page.getByRole('tablist')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
}

// Chromium logs this when a library listens to a touch that began during a scroll.
test.use({ expectedLogPattern: /Ignored attempt to cancel a touch/ });

test(`${ACTION_COUNT} random actions leave no error, stuck note, open microphone or lost take`, async ({
  page,
  touch,
}) => {
  test.setTimeout(120_000 + 500 * ACTION_COUNT);
  await attachInput(page, { hasInterface: true });
  await seedDocuments(page, { license: { vip: true } });
  await openListWithTake(page, { seconds: 120, source: 'simulator' });
  const performRandomAction = createActions({ page, touch }, seedrandom(SEED));
  const seenTakeIds = new Set();

  for (let count = 0; count < ACTION_COUNT; count++) {
    await performRandomAction();
    // A deletion is never confirmed, so every take has to be there at the end.
    if (await page.getByTestId('confirm').isVisible()) await page.reload();
    (await readDocument(page, 'recordings'))?.forEach(({ id }) => seenTakeIds.add(id));
  }

  await returnToTabs(page);
  await page.getByRole('tab').first().click();
  await expect.poll(() => countOpenTracks(page)).toBe(0);
  await expect.poll(() => hearFinalPeak(page)).toBeLessThan(0.005);
  await page.goto('/recordings');
  await expect(page.getByTestId('recording-row').first()).toBeVisible();
  const recordings = await readDocument(page, 'recordings');
  expect(seenTakeIds.size).toBeGreaterThan(1);
  expect(recordings.map(({ id }) => id)).toEqual(expect.arrayContaining([...seenTakeIds]));
  expect(recordings.filter(({ state }) => state === 'recording')).toEqual([]);
  expect(await listStoredFiles(page)).toEqual(
    expect.arrayContaining(recordings.map(({ audioPath }) => audioPath))
  );
});
