import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { colors, sizes, spacing } from '../../constants/theme';
import { getAdjustableProps } from '../getAdjustableProps';
import Icon from '../Icon';
import PedalCard from './PedalCard';

/** A pedal whose handle moves it along the chain, by a drag or by a screen reader's steps. */
function DraggablePedal({ pedal, index, pedalCount, actions }) {
  const { t } = useTranslation();
  const dragOffset = useSharedValue(0);
  const rowHeightRef = useRef(0);
  const moveBy = (rowCount) => actions.movePedal(pedal.id, index + rowCount);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => dragOffset.set(translationY))
    .onEnd(({ translationY }) => moveBy(Math.round(translationY / rowHeightRef.current)))
    .onFinalize(() => dragOffset.set(0));

  const dragStyle = useAnimatedStyle(() => ({
    zIndex: dragOffset.get() === 0 ? 0 : 1,
    opacity: dragOffset.get() === 0 ? 1 : 0.85,
    transform: [{ translateY: dragOffset.get() }],
  }));

  const adjustableProps = getAdjustableProps({
    label: t('pedals.move', { name: t(`pedals.kinds.${pedal.kind}`) }),
    fraction: (index + 1) / pedalCount,
    valueText: t('pedals.position', { position: index + 1, total: pedalCount }),
    onStep: moveBy,
  });

  const dragHandle = (
    <GestureDetector gesture={dragGesture}>
      <View testID="pedal-handle" style={styles.handle} {...adjustableProps}>
        <Icon name="reorder-three" size={26} color={colors.textMuted} />
      </View>
    </GestureDetector>
  );

  function handleLayout({ nativeEvent }) {
    rowHeightRef.current = nativeEvent.layout.height + spacing.sm;
  }

  return (
    <Animated.View style={dragStyle} onLayout={handleLayout}>
      <PedalCard pedal={pedal} actions={actions} dragHandle={dragHandle} />
    </Animated.View>
  );
}

export default memo(DraggablePedal);

const styles = StyleSheet.create({
  handle: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
