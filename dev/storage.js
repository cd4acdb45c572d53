import * as SecureStore from 'expo-secure-store';

const LEDGER_KEY = 'test-store.purchase';

export const tokenStore = SecureStore;

export const purchaseLedger = {
  readPurchase: () => SecureStore.getItem(LEDGER_KEY) === 'true',
  writePurchase: (isPurchased) => SecureStore.setItem(LEDGER_KEY, String(isPurchased)),
};
