import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useReducer,
  useState,
} from 'react';
import { startAudio } from '../services/sound/startAudio';
import { useDocuments } from './StorageContext';
import { useAppStateEffect } from './useAppStateEffect';
import { useInstrument } from './usePlaySettings';
import { useStore } from './useStore';

const SoundContext = createContext(null);

export function SoundProvider({ audioEngine, children }) {
  const { audioSettings, pedals } = useDocuments();
  const bufferFrames = useStore(audioSettings, (settings) => settings.bufferFrames);
  const instrument = useInstrument();
  const [audio, setAudio] = useState(null);
  const [restartCount, restartEngine] = useReducer((count) => count + 1, 0);

  useLayoutEffect(() => {
    const startedAudio = startAudio(audioEngine, { bufferFrames, pedals });
    setAudio(startedAudio);
    return () => {
      startedAudio.close();
    };
  }, [audioEngine, bufferFrames, pedals, restartCount]);

  // The samples load before Play opens, so that its first touch is heard at once.
  useEffect(() => {
    audio?.guitar.selectSampleSet(instrument.sampleSet);
  }, [audio, instrument]);

  useAppStateEffect('background', () => audio.engineState.getState().session?.suspend());
  useAppStateEffect('active', () => audio.engineState.getState().session?.resume());

  const value = useMemo(
    () => ({ ...audio, restartEngine, bufferFrameOptions: audioEngine?.bufferFrameOptions ?? [] }),
    [audio, audioEngine]
  );
  return audio && <SoundContext value={value}>{children}</SoundContext>;
}

/** { guitar, restartEngine, bufferFrameOptions } */
export const useSound = () => use(SoundContext);

/** { status: 'starting' | 'running' | 'missing' | 'failed', session: AudioSession | null } */
export const useEngineState = () => useStore(useSound().engineState);
