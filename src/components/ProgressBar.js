import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

/** Decorative: the text beside it states the value. */
export default function ProgressBar({ fraction, color = colors.teal }) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  fill: { height: '100%' },
});
