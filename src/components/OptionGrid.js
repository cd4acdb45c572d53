import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing, surfaces, typography } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const WIDE_LAYOUT_MIN_WIDTH = 560;

/**
 * `options` are { id, label, detail?, isLocked?, disabled? }. `columns` is the column count for a
 * [narrow, wide] window.
 */
export default function OptionGrid({ options, selectedId, onSelect, columns = [2, 3] }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < WIDE_LAYOUT_MIN_WIDTH ? columns[0] : columns[1];

  return (
    <View style={styles.grid}>
      {options.map((option) => {
        const { id, label, detail, isLocked, disabled } = option;
        const isSelected = id === selectedId;
        const states = [isSelected && t('common.selected'), isLocked && t('common.locked')];
        return (
          <View key={id} style={[styles.cell, { width: `${100 / columnCount - 0.01}%` }]}>
            <Touchable
              testID={`option-${id}`}
              aria-label={[label, detail, ...states].filter(Boolean).join(', ')}
              disabled={disabled}
              onPress={() => onSelect(option)}
              style={[styles.option, isSelected && surfaces.selected]}
            >
              <View style={styles.heading}>
                {isSelected && <Icon name="checkmark" size={14} color={colors.amber} />}
                {isLocked && <Icon name="lock-closed" size={14} color={colors.amber} />}
                <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
              </View>
              {detail && <Text style={styles.detail}>{detail}</Text>}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  option: {
    flexGrow: 1,
    minHeight: sizes.target + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.row,
    backgroundColor: colors.row,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { ...typography.control, fontSize: 15, flexShrink: 1, textAlign: 'center' },
  selectedLabel: { color: colors.amber },
  detail: { ...typography.meta, textAlign: 'center' },
});
