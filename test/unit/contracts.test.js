import { describeAdSlotContract } from '../contracts/adSlot';
import { describeBillingContract } from '../contracts/billing';
import { createAdSlotStandIn } from '../standIns/createAdSlotStandIn';
import { createBillingStandIn } from '../standIns/createBillingStandIn';

describeBillingContract('the stand-in', () => {
  const billing = createBillingStandIn();
  return { billing, disconnectStore: () => (billing.mode = 'offline') };
});

describeAdSlotContract('the stand-in', (options) => Object.assign(createAdSlotStandIn(), options));
