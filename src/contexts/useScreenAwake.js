import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

export function useScreenAwake(isNeeded) {
  const tag = useId();
  useEffect(() => {
    if (!isNeeded) return undefined;
    // A browser may refuse the wake lock, for example in power saving.
    const activation = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false
    );
    return () => {
      activation.then((isActive) => isActive && deactivateKeepAwake(tag));
    };
  }, [isNeeded, tag]);
}
