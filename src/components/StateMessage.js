import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing, typography } from '../constants/theme';
import Icon from './Icon';

/** An empty, loading or error state. Without `icon` it shows a spinner. `children` are actions. */
export default function StateMessage({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.disc}>
          <Icon name={icon} size={28} color={colors.amber} />
        </View>
      ) : (
        <ActivityIndicator aria-label={title} size="large" color={colors.amber} />
      )}
      <Text style={[typography.section, styles.text]}>{title}</Text>
      {message && <Text style={[typography.subtitle, styles.text]}>{message}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  disc: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.amberTint },
  text: { maxWidth: 360, textAlign: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
