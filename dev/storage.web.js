import { createTokenStoreStandIn } from '../test/standIns/createTokenStoreStandIn';

const COOKIE_NAME = 'test-store-purchase';
const COOKIE_SECONDS = 365 * 24 * 60 * 60;

/** expo-secure-store throws in a browser. */
export const tokenStore = createTokenStoreStandIn();

/** A cookie is not among the app's data, so the test store remembers across a wipe. */
export const purchaseLedger = {
  readPurchase: () => document.cookie.includes(`${COOKIE_NAME}=true`),
  writePurchase(isPurchased) {
    document.cookie = `${COOKIE_NAME}=${isPurchased}; path=/; max-age=${COOKIE_SECONDS}`;
  },
};
