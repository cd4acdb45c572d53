import { VIP_PRODUCT_ID } from '../constants/vip';

const TOKEN_KEY = 'amberfret.purchaseToken';
/** Long enough to type a password and confirm with a bank. */
export const TRANSACTION_TIMEOUT_MS = 90_000;
const PRICE_TIMEOUT_MS = 10_000;

function resolveWithin(promise, timeoutMs, timeoutResult) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(timeoutResult), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Keeps the stored `license` in step with `billing`. Only a definite answer changes it.
 * `tokenStore` has the API of expo-secure-store, and is the only holder of the purchase token.
 */
export function createLicenseService({ billing, tokenStore, license }) {
  let pendingTransaction = null;

  async function applyAnswer({ vip, purchaseToken }) {
    if (typeof vip !== 'boolean') return;
    await license.updateFields({
      vip,
      productId: VIP_PRODUCT_ID,
      verifiedAt: new Date().toISOString(),
    });
    const tokenWrite = vip
      ? tokenStore.setItemAsync(TOKEN_KEY, purchaseToken)
      : tokenStore.deleteItemAsync(TOKEN_KEY);
    // The purchase stands without its token, which the next verification brings again.
    await tokenWrite.catch(() => {});
  }

  async function requestAnswer(request) {
    try {
      const answer = await request();
      await applyAnswer(answer);
      return answer;
    } catch {
      return { hasFailed: true };
    }
  }

  /** A second call joins the pending one. An answer that comes after the timeout still counts. */
  function runTransaction(request) {
    pendingTransaction ??= resolveWithin(requestAnswer(request), TRANSACTION_TIMEOUT_MS, {
      hasFailed: true,
    }).finally(() => {
      pendingTransaction = null;
    });
    return pendingTransaction;
  }

  async function requestStatus() {
    const checkedLicense = license.getState();
    const purchaseToken = await tokenStore.getItemAsync(TOKEN_KEY);
    if (!checkedLicense.vip && !purchaseToken) return {};
    const answer = await billing.getStatus(purchaseToken);
    // A purchase made in the meantime is newer than this answer.
    return license.getState() === checkedLicense ? answer : {};
  }

  return {
    /** Both resolve to a PurchaseResult, or to { hasFailed } when the store gave none. */
    buyVip: () => runTransaction(() => billing.buy(VIP_PRODUCT_ID)),
    restorePurchase: () => runTransaction(() => billing.restore()),
    verifyLicense: () => requestAnswer(requestStatus),
    /** Resolves to null when the store gives no price. */
    getPrice: () => resolveWithin(billing.getPrice(), PRICE_TIMEOUT_MS, null).catch(() => null),
  };
}
