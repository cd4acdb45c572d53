import { StyleSheet, View } from 'react-native';
import { colors, radii, typography } from '../constants/theme';
import CompactText from './CompactText';
import IconButton from './IconButton';

/** A value between two buttons. `previous` and `next` are IconButton props. */
export default function Stepper({
  text,
  testID,
  previous,
  next,
  minTextWidth = 36,
  isCompact = true,
}) {
  return (
    <View style={styles.stepper}>
      <IconButton icon="chevron-back" isCompact={isCompact} isPlain {...previous} />
      <CompactText
        testID={testID}
        aria-live="polite"
        style={[styles.value, { minWidth: minTextWidth }]}
      >
        {text}
      </CompactText>
      <IconButton icon="chevron-forward" isCompact={isCompact} isPlain {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  value: { ...typography.value, fontSize: 13, textAlign: 'center', marginHorizontal: -4 },
});
