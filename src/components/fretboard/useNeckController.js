import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useAppStateEffect } from '../../contexts/useAppStateEffect';
import { createNeckController } from './createNeckController';

/** One controller for the life of the neck, so that no render interrupts a held finger. */
export function useNeckController(viewStore, options) {
  const optionsRef = useRef(options);
  const [controller] = useState(() => createNeckController(viewStore, () => optionsRef.current));
  const { guitar } = options;

  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  useEffect(
    () =>
      guitar.on('note', (note) => {
        // A strummed chord keeps showing its finger numbers.
        if (!note.isUnlabelled) controller.playedCells.showCell(note, note.durMs);
      }),
    [guitar, controller]
  );

  useAppStateEffect('background', controller.router.cancelTouches);
  useFocusEffect(useCallback(() => () => controller.router.cancelTouches(), [controller]));

  return controller;
}
