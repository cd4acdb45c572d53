import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/guitar';
import { colors, radii, spacing } from '../../constants/theme';
import { getStringY } from '../../music/neckGeometry';
import { getMidi } from '../../music/notes';
import CompactText from '../CompactText';
import AssistiveButton from './AssistiveButton';

const TAG_HEIGHT = 22;

/** Over the strum zone: the note of each string, and the chord's title below them. */
export default function ChordLegend({ chord, width, height, leftHanded, setup, namer, onStrum }) {
  const { t } = useTranslation();

  function renderTag(string) {
    const cell = chord.cells.find((candidate) => candidate.string === string);
    return (
      <View
        key={string}
        aria-hidden
        style={[styles.tag, { top: getStringY(height, string) - TAG_HEIGHT / 2 }]}
      >
        <CompactText style={[styles.note, !cell && styles.muted]}>
          {cell ? namer.getName(getMidi(setup, cell)) : '×'}
        </CompactText>
      </View>
    );
  }

  return (
    <View
      style={[
        styles.legend,
        { width, paddingTop: height },
        leftHanded ? styles.left : styles.right,
      ]}
    >
      {STRINGS.map(renderTag)}
      <AssistiveButton
        label={t('play.strumChord', { chord: chord.title })}
        isTabStop
        onActivate={onStrum}
        style={styles.plate}
      >
        <CompactText
          testID="chord-title"
          numberOfLines={3}
          style={[styles.title, chord.title.length > 9 && styles.longTitle]}
        >
          {chord.title}
        </CompactText>
      </AssistiveButton>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  left: { left: 0 },
  right: { right: 0 },
  tag: {
    position: 'absolute',
    minWidth: 30,
    height: TAG_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.background,
  },
  note: { fontSize: 12 },
  muted: { color: colors.dangerText, fontSize: 15 },
  plate: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.xs },
  title: { color: colors.amber, fontSize: 20, fontWeight: '700', textAlign: 'center' },
  longTitle: { fontSize: 12, lineHeight: 13 },
});
