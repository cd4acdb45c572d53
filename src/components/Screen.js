import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sizes, spacing, typography } from '../constants/theme';
import BackButton from './BackButton';

// The tab bar covers the bottom inset of a tab screen.
const TAB_EDGES = ['top', 'left', 'right'];

/** A titled screen. A screen whose content is its own list passes `isScrollable={false}`. */
export default function Screen({
  title,
  subtitle,
  action,
  hasBackButton,
  isScrollable = true,
  children,
}) {
  return (
    <SafeAreaView edges={hasBackButton ? undefined : TAB_EDGES} style={styles.screen}>
      <View style={[styles.column, styles.header]}>
        {hasBackButton && <BackButton />}
        <View style={styles.titles}>
          <Text role="heading" style={typography.title}>
            {title}
          </Text>
          {subtitle && <Text style={typography.subtitle}>{subtitle}</Text>}
        </View>
        {action}
      </View>
      {isScrollable ? (
        <ScrollView contentContainerStyle={[styles.column, styles.content]}>{children}</ScrollView>
      ) : (
        <View style={[styles.column, styles.screen]}>{children}</View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.md },
  titles: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
});
