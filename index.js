import { registerRootComponent } from 'expo';
import App from './App';
import { createPlatformAudioEngine } from './adapters/audio';
import { encoder } from './adapters/encoder';

const adapters = { audioEngine: createPlatformAudioEngine(), encoder };

registerRootComponent(() => <App adapters={adapters} />);
