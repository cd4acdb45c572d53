import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing, typography } from '../constants/theme';

export default function Panel({ title, children }) {
  return (
    <View style={styles.panel}>
      {title && (
        <Text role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  title: {
    ...typography.label,
    color: colors.amber,
    paddingHorizontal: 12,
    paddingTop: spacing.sm,
  },
});
