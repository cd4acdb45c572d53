import { useRef } from 'react';
import { View } from 'react-native';

/** Feeds raw touches to `router`, relative to a point `originLeft` from its left edge. */
export default function TouchSurface({ router, originLeft, style, children }) {
  const surfaceRef = useRef(null);
  const boundsRef = useRef(null);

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

  function handleTouchStart({ nativeEvent }) {
    // measure() calls back synchronously, and is right after any rotation.
    surfaceRef.current.measure((x, y, width, height, left, top) => {
      boundsRef.current = { left, top, width, height };
      // Android also sends the touches that land elsewhere while a finger is down here.
      const touches = nativeEvent.changedTouches.filter(isInsideSurface);
      touches.forEach((touch) => router.startTouch(convertTouch(touch)));
    });
  }

  return (
    <View
      ref={surfaceRef}
      testID="touch-surface"
      collapsable={false}
      style={style}
      onTouchStart={handleTouchStart}
      onTouchMove={({ nativeEvent }) =>
        nativeEvent.changedTouches.forEach((touch) => router.moveTouch(convertTouch(touch)))
      }
      onTouchEnd={({ nativeEvent }) =>
        nativeEvent.changedTouches.forEach((touch) => router.endTouch(touch.identifier))
      }
      onTouchCancel={() => router.cancelTouches()}
    >
      {children}
    </View>
  );
}
