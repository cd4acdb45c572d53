import { registerRootComponent } from 'expo';
import App from './App';
import { createPlatformAudioEngine } from './adapters/audio';

const adapters = { audioEngine: createPlatformAudioEngine() };

registerRootComponent(() => <App adapters={adapters} />);
