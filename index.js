import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { createPlatformAudioEngine } from './adapters/audio';
import { encoder } from './adapters/encoder';
import App from './App';

// docs/store-and-ads.md shows how to add `billing` and `adSlot`.
const adapters = { audioEngine: createPlatformAudioEngine(), encoder, tokenStore: SecureStore };

registerRootComponent(() => <App adapters={adapters} />);
