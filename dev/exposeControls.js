import { DevSettings } from 'react-native';

/** On a phone, the test store is steered from the developer menu. */
export function exposeControls({ billing }) {
  for (const mode of ['succeed', 'fail', 'offline', 'hang']) {
    DevSettings.addMenuItem(`Test store: ${mode}`, () => {
      billing.mode = mode;
    });
  }
  DevSettings.addMenuItem('Test store: refund', billing.refundPurchase);
}
