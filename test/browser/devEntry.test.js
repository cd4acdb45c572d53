// These tests run against `npm run dev`, whose entry hands in the store and ad stand-ins.
import { createPedal } from '../support/mixerRig';
import { PEDAL_KINDS } from '../../src/constants/pedals';
import {
  goBack,
  hearFinalPeak,
  hearMidi,
  openPlay,
  pickOption,
  readNeck,
  seedDocuments,
  seedPedals,
  waitForNeck,
} from './support/app';
import { DEV_SERVER } from './support/environment.cjs';
import { expect, test } from './support/fixtures';
import { decodeAudio, downloadExport, openStoredTake } from './support/recordings';

const VIP_LESSON = 'Pentatonic lead';

// React Navigation still passes pointerEvents as a prop.
test.use({ baseURL: DEV_SERVER.url, expectedLogPattern: /props\.pointerEvents is deprecated/ });
// The first request makes Metro compile the development bundle.
test.describe.configure({ timeout: 180_000 });

const openTab = (page, name) => page.getByRole('tab', { name }).tap();
const getLessonRow = (page, title) => page.getByTestId('lesson-row').filter({ hasText: title });

/** Lets six minutes pass on Home, changes screen, and returns how many ads have been shown. */
async function countAdsAfterSixMinutes(page) {
  await page.evaluate(() => {
    const readClock = performance.now.bind(performance);
    performance.now = () => readClock() + 360_000;
  });
  await openTab(page, 'Lessons');
  await expect(getLessonRow(page, VIP_LESSON)).toBeVisible();
  return page.evaluate(() => window.standIns.adSlot.shownCount);
}

async function expectVip(page) {
  await expect(page.getByText('VIP is active.')).toBeVisible();
  await goBack(page);
  expect(await countAdsAfterSixMinutes(page)).toBe(0);
  await getLessonRow(page, VIP_LESSON).tap();
  await expect(page.getByTestId('lesson-demo')).toBeVisible();
}

test('the development bundle plays through all five pedals', async ({ page, touch }) => {
  await seedPedals(
    page,
    PEDAL_KINDS.map((kind) => createPedal(kind))
  );
  await openPlay(page);
  const neck = await readNeck(page);
  expect(await hearFinalPeak(page, () => touch.tapPoint(neck.getCellPoint(6, 5)))).toBeGreaterThan(
    0.02
  );
});

test('the development server loads an encoder on demand', async ({ page }) => {
  await openStoredTake(page, { seconds: 2 });
  const { bytes } = await downloadExport(page, 'mp3');
  expect((await decodeAudio(page, bytes)).seconds).toBeCloseTo(2, 0.5);
});

test('a free user gets an ad between screens', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('open-vip')).toContainText('Go VIP');
  expect(await countAdsAfterSixMinutes(page)).toBe(1);
});

test('acceptance 11: VIP removes ads and unlocks lessons, also after a reinstall and Restore', async ({
  page,
}) => {
  await page.goto('/vip');
  await expect(page.getByTestId('price')).toContainText('$4.99');
  await page.getByTestId('buy').tap();
  await expectVip(page);

  await page.evaluate(() => localStorage.clear());
  await page.goto('/vip');
  await page.getByTestId('restore').tap();
  await expectVip(page);
});

test('acceptance 12: offline, Buy reads "Offline" and a lesson plays', async ({
  page,
  context,
}) => {
  await openPlay(page);
  await goBack(page);
  await context.setOffline(true);
  await page.getByTestId('open-vip').tap();
  await expect(page.getByTestId('buy')).toHaveText('Offline');
  await expect(page.getByTestId('buy')).toBeDisabled();

  await goBack(page);
  await openTab(page, 'Lessons');
  await getLessonRow(page, 'The open strings').tap();
  await waitForNeck(page);
  await page.getByTestId('lesson-demo').tap();
  await expect.poll(() => hearMidi(page), { intervals: [50] }).toBeCloseTo(45, 1);
});

test("a refused purchase shows the store's message", async ({ page }) => {
  await page.goto('/vip');
  await page.evaluate(() => (window.standIns.billing.mode = 'fail'));
  await page.getByTestId('buy').tap();
  await expect(page.getByRole('alert')).toHaveText('The test store declined the payment.');
});

test('after a refund, free items replace the chosen VIP ones', async ({ page }) => {
  await seedDocuments(page, { playSettings: { mode: 'scales', scaleId: 'altered' } });
  await page.goto('/vip');
  await page.getByTestId('buy').tap();
  await goBack(page);
  await page.getByTestId('open-play').tap();
  await pickOption(page, 'pick-guitar', 'overdrive');
  await expect(page.getByTestId('pick-scale')).toContainText('Altered');

  await page.evaluate(() => window.standIns.billing.refundPurchase());
  await page.reload();
  await expect(page.getByTestId('pick-guitar')).toHaveText('Acoustic');
  await expect(page.getByTestId('pick-scale')).toContainText('Minor pentatonic');
});
