import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import CompactText from './CompactText';
import Touchable from './Touchable';

/** `options` are { id, label, disabled? }. Each segment's testID is `${testIDPrefix}-${id}`. */
export default function SegmentedControl({
  label,
  options,
  selectedId,
  onSelect,
  testIDPrefix,
  isCompact,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.id}
          testID={`${testIDPrefix}-${option.id}`}
          role="radio"
          aria-checked={option.id === selectedId}
          disabled={option.disabled}
          onPress={() => onSelect(option.id)}
          style={[
            styles.segment,
            isCompact && styles.compactSegment,
            option.id === selectedId && styles.selectedSegment,
          ]}
        >
          <CompactText>{option.label}</CompactText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radii.segment, backgroundColor: colors.glassBorder },
  segment: {
    flexGrow: 1,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.segment,
  },
  compactSegment: { height: sizes.compactTarget },
  selectedSegment: { backgroundColor: colors.violet },
});
