import { createAdPresenter, READY_TIMEOUT_MS } from '../../src/services/createAdPresenter';
import { createAdSlotStandIn } from '../standIns/createAdSlotStandIn';

const FIVE_MINUTES_MS = 300_000;

let adSlot;
let conditions;
let offerAd;

function offerAdAfter(ms) {
  jest.advanceTimersByTime(ms);
  return offerAd();
}

beforeEach(() => {
  jest.useFakeTimers();
  adSlot = createAdSlotStandIn();
  conditions = { isVip: false, isOnline: true, isRecording: false, routeName: 'Home' };
  offerAd = createAdPresenter(adSlot, () => conditions);
});

test('ads are five minutes apart, counted from launch', async () => {
  const shownCounts = [];
  for (const ms of [FIVE_MINUTES_MS - 1, 1, FIVE_MINUTES_MS - 1, 1]) {
    await offerAdAfter(ms);
    shownCounts.push(adSlot.shownCount);
  }
  expect(shownCounts).toEqual([0, 1, 1, 2]);
});

test.each([
  { isVip: true },
  { isOnline: false },
  { isRecording: true },
  { routeName: 'Play' },
  { routeName: 'LiveInput' },
  { routeName: 'Lesson' },
])('no ad is even loaded with %j', async (changes) => {
  Object.assign(conditions, changes);
  await offerAdAfter(FIVE_MINUTES_MS);
  expect(adSlot.requestCount).toBe(0);
});

test('an ad is dropped if the user starts to play while it loads', async () => {
  const offer = offerAdAfter(FIVE_MINUTES_MS);
  conditions.routeName = 'Play';
  await offer;
  expect(adSlot.shownCount).toBe(0);
});

test('an ad that is ready too late is dropped', async () => {
  const offer = offerAdAfter(FIVE_MINUTES_MS);
  jest.advanceTimersByTime(READY_TIMEOUT_MS + 1);
  await offer;
  expect(adSlot.shownCount).toBe(0);
});

test('a hanging or failing load does not block the next ad', async () => {
  jest
    .spyOn(adSlot, 'isReady')
    .mockReturnValueOnce(new Promise(() => {}))
    .mockRejectedValueOnce(new Error('No fill'));
  offerAdAfter(FIVE_MINUTES_MS);
  await offerAd();
  await offerAd();
  expect(adSlot.shownCount).toBe(1);
});
