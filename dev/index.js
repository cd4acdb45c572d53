import { registerRootComponent } from 'expo';
import { createPlatformAudioEngine } from '../adapters/audio';
import { encoder } from '../adapters/encoder';
import App from '../App';
import { createAdSlotStandIn } from '../test/standIns/createAdSlotStandIn';
import { createBillingStandIn } from '../test/standIns/createBillingStandIn';
import { exposeControls } from './exposeControls';
import { purchaseLedger, tokenStore } from './storage';

const standIns = { billing: createBillingStandIn(purchaseLedger), adSlot: createAdSlotStandIn() };
const adapters = { audioEngine: createPlatformAudioEngine(), encoder, tokenStore, ...standIns };

exposeControls(standIns);
registerRootComponent(() => <App adapters={adapters} />);
