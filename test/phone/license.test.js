import {
  createLicenseService,
  TRANSACTION_TIMEOUT_MS,
} from '../../src/services/createLicenseService';
import { openDocuments } from '../../src/services/storage/openDocuments';
import { disk } from '../fakes/disk';
import { createBillingStandIn, DECLINED_MESSAGE } from '../standIns/createBillingStandIn';
import { createTokenStoreStandIn } from '../standIns/createTokenStoreStandIn';

jest.useFakeTimers();

let billing;
let tokenStore;
let license;
let service;

const isVip = () => license.getState().vip;
const answerAfter = (ms, answer) => () =>
  new Promise((resolve) => setTimeout(() => resolve(answer), ms));

beforeEach(async () => {
  billing = createBillingStandIn();
  tokenStore = createTokenStoreStandIn();
  license = (await openDocuments()).documents.license;
  service = createLicenseService({ billing, tokenStore, license });
});

test('the purchase token is in the secure store and nowhere else', async () => {
  const { purchaseToken } = await service.buyVip();
  expect([...tokenStore.items.values()]).toEqual([purchaseToken]);
  expect(disk.items.get('amberfret.license')).toContain('"vip":true');
  expect([...disk.items.values()].join()).not.toContain(purchaseToken);
});

test('a double tap on Buy makes one purchase', async () => {
  const buySpy = jest.spyOn(billing, 'buy');
  await Promise.all([service.buyVip(), service.buyVip()]);
  expect(buySpy).toHaveBeenCalledTimes(1);
});

test("a refused purchase returns the store's message and unlocks nothing", async () => {
  billing.mode = 'fail';
  expect([await service.buyVip(), isVip()]).toEqual([{ error: DECLINED_MESSAGE }, false]);
});

test('a refund ends the license and deletes the token', async () => {
  await service.buyVip();
  billing.refundPurchase();
  await service.verifyLicense();
  expect([isVip(), tokenStore.items.size]).toEqual([false, 0]);
});

test.each(['offline', 'fail', 'hang'])(
  'with the store in mode %s, the last verified status stands',
  async (mode) => {
    await service.buyVip();
    billing.refundPurchase();
    billing.mode = mode;
    service.verifyLicense();
    await jest.advanceTimersByTimeAsync(TRANSACTION_TIMEOUT_MS);
    expect(isVip()).toBe(true);
  }
);

test('a store that never answers times out, and Buy works again', async () => {
  billing.mode = 'hang';
  const [answer] = await Promise.all([
    service.buyVip(),
    jest.advanceTimersByTimeAsync(TRANSACTION_TIMEOUT_MS),
  ]);
  billing.mode = 'succeed';
  expect([answer, await service.buyVip()]).toMatchObject([{ hasFailed: true }, { vip: true }]);
});

test('a purchase that is confirmed after the timeout still counts', async () => {
  billing.buy = answerAfter(2 * TRANSACTION_TIMEOUT_MS, { vip: true, purchaseToken: 'late' });
  service.buyVip();
  await jest.advanceTimersByTimeAsync(2 * TRANSACTION_TIMEOUT_MS);
  expect(isVip()).toBe(true);
});

test('a slow verification does not undo a newer purchase', async () => {
  await service.buyVip();
  billing.getStatus = answerAfter(5000, { vip: false, purchaseToken: null });
  service.verifyLicense();
  await service.buyVip();
  await jest.advanceTimersByTimeAsync(5000);
  expect(isVip()).toBe(true);
});
