import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import Touchable from './Touchable';

/** A switch whose whole row, `children` included, is the touch target. */
export default function Toggle({ label, value, onChange, style, children, ...props }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.toggle, style]}
      {...props}
    >
      {children}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.amber },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.text },
  thumbOn: { backgroundColor: colors.textOnLight },
});
