const OFFLINE_MESSAGE = 'The test store cannot be reached.';
export const DECLINED_MESSAGE = 'The test store declined the payment.';

function createMemoryLedger() {
  let isPurchased = false;
  return {
    readPurchase: () => isPurchased,
    writePurchase(value) {
      isPurchased = value;
    },
  };
}

/**
 * A Billing whose `mode` is 'succeed', 'fail', 'offline' or 'hang'. The `ledger` is the store's own
 * record of the purchase, which outlives the app's data.
 */
export function createBillingStandIn(ledger = createMemoryLedger()) {
  function getStatus() {
    const vip = ledger.readPurchase();
    return { vip, purchaseToken: vip ? 'stand-in-purchase-token' : null };
  }

  async function answerRequest(getAnswer) {
    if (billing.mode === 'hang') return new Promise(() => {});
    if (billing.mode === 'offline') return { error: OFFLINE_MESSAGE };
    if (billing.mode === 'fail') return { error: DECLINED_MESSAGE };
    return getAnswer();
  }

  const billing = {
    mode: 'succeed',
    async getPrice() {
      if (billing.mode === 'offline') throw new Error(OFFLINE_MESSAGE);
      return '$4.99';
    },
    buy: () =>
      answerRequest(() => {
        ledger.writePurchase(true);
        return getStatus();
      }),
    restore: () => answerRequest(getStatus),
    getStatus: () => answerRequest(getStatus),
    refundPurchase: () => ledger.writePurchase(false),
  };
  return billing;
}
