import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CHORD_TYPES } from '../../constants/chordTypes';
import { spacing } from '../../constants/theme';
import { useChordType, usePlaySetting } from '../../contexts/usePlaySettings';
import { useNoteNameStyle } from '../../contexts/usePreferences';
import { formatChordSymbol } from '../../music/chords/chordSymbol';
import { spellChord } from '../../music/spelling';
import { getById } from '../../utils/collections';
import { modulo } from '../../utils/math';
import Stepper from '../Stepper';
import CatalogPicker from './CatalogPicker';
import RecentChord from './RecentChord';
import RootPicker from './RootPicker';
import { useChordSelection } from './useChordSelection';

export default function ChordControls({ chordMode }) {
  const { t } = useTranslation();
  const root = usePlaySetting('root');
  const chordType = useChordType();
  const noteNameStyle = useNoteNameStyle();
  const selection = useChordSelection();
  const { voicingIndex, voicingCount, selectVoicing } = chordMode;

  const getStepProps = (step) => ({
    disabled: voicingCount < 2,
    onPress: () => selectVoicing(modulo(voicingIndex + step, voicingCount)),
  });

  function renderRecentChord(chord) {
    const symbol = formatChordSymbol(
      chord.root,
      getById(CHORD_TYPES, chord.chordTypeId),
      noteNameStyle
    );
    return (
      <RecentChord
        key={symbol}
        symbol={symbol}
        isCurrent={selection.isCurrentChord(chord)}
        onSelect={() => selection.selectRecentChord(chord)}
      />
    );
  }

  return (
    <>
      <RootPicker
        root={root}
        spellRoot={(candidate) => spellChord(candidate, chordType)}
        onSelect={selection.pickRoot}
      />
      <CatalogPicker
        testID="pick-chord"
        title={t('play.chordType')}
        catalog={CHORD_TYPES}
        catalogName="chordTypes"
        columns={[3, 6]}
        selectedItem={chordType}
        onSelect={selection.pickChordType}
      />
      <Stepper
        testID="voicing"
        text={voicingCount > 0 ? `${voicingIndex + 1}/${voicingCount}` : '–'}
        minTextWidth={26}
        previous={{
          testID: 'previous-voicing',
          label: t('play.previousVoicing'),
          ...getStepProps(-1),
        }}
        next={{ testID: 'next-voicing', label: t('play.nextVoicing'), ...getStepProps(1) }}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('play.recentChords')}
        showsHorizontalScrollIndicator={false}
        style={styles.recentChords}
        contentContainerStyle={styles.recentContent}
      >
        {selection.recentChords.map(renderRecentChord)}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  recentChords: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  recentContent: { gap: spacing.xs },
});
