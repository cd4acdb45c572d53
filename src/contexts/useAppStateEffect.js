import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onEnter` each time the app enters `appState`: 'active' or 'background'. */
export function useAppStateEffect(appState, onEnter) {
  const handleChange = useEffectEvent((nextState) => {
    if (nextState === appState) onEnter();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}
