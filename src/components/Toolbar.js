import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';

const SINGLE_ROW_MIN_WIDTH = 600;
const WIDE_GAP_MIN_WIDTH = 800;

/** A row of controls beside the neck, with `trailing` at its far end. It wraps in portrait. */
export default function Toolbar({ trailing, children }) {
  const { width } = useWindowDimensions();
  const isWrapped = width < SINGLE_ROW_MIN_WIDTH;
  const gap = isWrapped || width >= WIDE_GAP_MIN_WIDTH ? spacing.sm : spacing.xs;
  return (
    <View style={[styles.row, { gap, paddingHorizontal: gap }, isWrapped && styles.wrapped]}>
      {children}
      <View style={[styles.row, styles.trailing, { gap }, isWrapped && styles.wrappedTrailing]}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapped: { flexWrap: 'wrap' },
  trailing: { marginLeft: 'auto', justifyContent: 'flex-end' },
  // Room for a take's timer, so that starting one does not wrap the bar and move the neck.
  wrappedTrailing: { minWidth: 130 },
});
