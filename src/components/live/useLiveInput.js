import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useEngineState } from '../../contexts/SoundContext';
import { useDocuments } from '../../contexts/StorageContext';
import { createLiveInput } from '../../services/createLiveInput';

/** Holds the microphone only while the screen has the focus and the app is in the foreground. */
export function useLiveInput() {
  const { session } = useEngineState();
  const { audioSettings } = useDocuments();
  const liveInput = useMemo(
    () => createLiveInput(session, audioSettings),
    [session, audioSettings]
  );

  useFocusEffect(
    useCallback(() => {
      // iOS also becomes active after its own prompts and panels, which must not reopen the input.
      let wasInBackground = false;
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') {
          wasInBackground = true;
          liveInput.close();
        } else if (appState === 'active' && wasInBackground) {
          wasInBackground = false;
          liveInput.reopen();
        }
      });
      liveInput.open();
      return () => {
        subscription.remove();
        liveInput.close();
      };
    }, [liveInput])
  );

  return liveInput;
}
