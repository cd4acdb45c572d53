import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** DOM listeners, not React props: they run sooner, and the wheel listener must not be passive. */
function attachListeners(element, { router, originLeft }, signal) {
  let bounds = element.getBoundingClientRect();

  const convertEvent = (event) => ({
    id: event.pointerId,
    x: event.clientX - bounds.left - originLeft,
    y: event.clientY - bounds.top,
    timeMs: event.timeStamp,
  });

  const listeners = {
    pointerdown(event) {
      if (event.button !== 0) return;
      bounds = element.getBoundingClientRect();
      router.startTouch(convertEvent(event));
      element.setPointerCapture(event.pointerId);
    },
    pointermove(event) {
      if (element.hasPointerCapture(event.pointerId)) router.moveTouch(convertEvent(event));
    },
    pointerup: (event) => router.endTouch(event.pointerId),
    pointercancel: () => router.cancelTouches(),
    // Otherwise each note also costs a round of emulated mouse, focus and click events.
    touchstart: (event) => event.cancelable && event.preventDefault(),
    // A long press is a held note.
    contextmenu: (event) => event.preventDefault(),
    wheel(event) {
      // Otherwise the browser navigates back or zooms the page.
      event.preventDefault();
      bounds = element.getBoundingClientRect();
      if (event.ctrlKey) router.zoomByWheel(convertEvent(event).x, event.deltaY);
      else router.scrollByWheel(event.deltaX + event.deltaY);
    },
  };

  for (const [type, listener] of Object.entries(listeners)) {
    element.addEventListener(type, listener, { passive: false, signal });
  }
}

/** Feeds pointer events to `router`, relative to a point `originLeft` from its left edge. */
export default function TouchSurface({ router, originLeft, style, children }) {
  const surfaceRef = useRef(null);

  useLayoutEffect(() => {
    const controller = new AbortController();
    attachListeners(surfaceRef.current, { router, originLeft }, controller.signal);
    return () => controller.abort();
  }, [router, originLeft]);

  return (
    <View ref={surfaceRef} style={[styles.surface, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { touchAction: 'none', cursor: 'pointer' },
});
