import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { radii, spacing } from '../../constants/theme';
import Chip from '../Chip';

/** Changes the chord on touch-down, also while the other hand is strumming. */
export default function RecentChord({ symbol, isCurrent, onSelect }) {
  // On Android a Pressable never gets a second finger, but a gesture does. This one times out at
  // once, because a gesture that activates would cancel the touches on the strings.
  const touchDown = Gesture.Tap().runOnJS(true).maxDuration(1).onBegin(onSelect);

  return (
    <GestureDetector gesture={touchDown} touchAction="pan-x">
      <View collapsable={false}>
        <Chip
          testID="recent-chord"
          role="radio"
          aria-checked={isCurrent}
          label={symbol}
          isActive={isCurrent}
          onPress={onSelect}
          style={styles.chip}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.sm, borderRadius: radii.segment },
});
