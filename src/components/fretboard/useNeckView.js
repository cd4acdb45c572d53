import { useLayoutEffect, useState } from 'react';
import { createStore } from '../../utils/createStore';

const SETTLE_DELAY_MS = 150;

/** A store of the NeckView. It lives outside React state, so a pinch or scroll renders nothing. */
export function useNeckView(initialZoom) {
  const [viewStore] = useState(() =>
    createStore({ width: 1, height: 1, zoom: initialZoom, scroll: 0, leftHanded: false })
  );
  return viewStore;
}

/** The view as React state, updated once it has stopped moving. */
export function useSettledView(viewStore) {
  const [settledView, setSettledView] = useState(viewStore.getState());
  useLayoutEffect(() => {
    let timer;
    const unsubscribe = viewStore.subscribe((view) => {
      clearTimeout(timer);
      timer = setTimeout(() => setSettledView(view), SETTLE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [viewStore]);
  return settledView;
}
