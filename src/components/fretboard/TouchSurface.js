import { use, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { ScreenTouchContext } from './ScreenTouchContext';

/** Feeds raw touches to `router`, relative to a point `originLeft` from its left edge. */
export default function TouchSurface({ router, originLeft, style, children }) {
  const surfaceRef = useRef(null);
  const boundsRef = useRef({ left: 0, top: 0, width: 0, height: 0 });

  // locationX is relative to whichever child was hit, so page coordinates are used instead.
  const convertTouch = ({ identifier, pageX, pageY, timestamp }) => ({
    id: identifier,
    x: pageX - boundsRef.current.left - originLeft,
    y: pageY - boundsRef.current.top,
    timeMs: timestamp,
  });

  function isInsideSurface({ pageX, pageY }) {
    const { left, top, width, height } = boundsRef.current;
    return pageX >= left && pageX <= left + width && pageY >= top && pageY <= top + height;
  }

  function startTouches({ changedTouches, target }) {
    // measure() calls back synchronously, and is right after any rotation.
    surfaceRef.current.measure((x, y, width, height, left, top) => {
      boundsRef.current = { left, top, width, height };
      // iOS repeats all changed touches for each view that one of them hit.
      changedTouches
        .filter((touch) => touch.target === target && isInsideSurface(touch))
        .forEach((touch) => router.startTouch(convertTouch(touch)));
    });
  }

  useImperativeHandle(use(ScreenTouchContext), () => ({
    startTouches,
    moveTouches: ({ changedTouches }) =>
      changedTouches.forEach((touch) => router.moveTouch(convertTouch(touch))),
    endTouches: ({ changedTouches }) =>
      changedTouches.forEach((touch) => router.endTouch(touch.identifier)),
    cancelTouches: router.cancelTouches,
  }));

  function handleTouchStart(event) {
    // Moves and lifts bubble to the screen, which passes them back. A start must not come twice.
    event.stopPropagation();
    startTouches(event.nativeEvent);
  }

  return (
    <View
      ref={surfaceRef}
      testID="touch-surface"
      collapsable={false}
      style={style}
      onTouchStart={handleTouchStart}
    >
      {children}
    </View>
  );
}
