import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChordType, usePlaySetting } from '../../contexts/usePlaySettings';
import { formatChordSymbol } from '../../music/chords/chordSymbol';
import { listBarres, listShapeCells, MAX_FRET_SPAN } from '../../music/chords/shapes';
import { listVoicings } from '../../music/chords/voicings';
import { createChordMarkers } from '../../music/markers';
import { revealFrets } from '../../music/neckGeometry';
import { createNoteNamer } from '../../music/noteNames';
import { getFretRange, getPitchClass } from '../../music/notes';
import { spellChord } from '../../music/spelling';

/** A transposed chord keeps its shape, as under a capo, and is named for what sounds. */
function createDisplay({ shape, root, chordType, setup, noteNameStyle, t }) {
  const soundingRoot = getPitchClass(root + setup.transpose);
  const symbol = formatChordSymbol(soundingRoot, chordType, noteNameStyle);
  const shapeSymbol = formatChordSymbol(root, chordType, noteNameStyle);
  return {
    namer: createNoteNamer(spellChord(soundingRoot, chordType).pitchClassNames, noteNameStyle),
    markers: shape ? createChordMarkers({ shape, setup, soundingRoot }) : [],
    barres: shape ? listBarres(shape) : [],
    chord: {
      title: soundingRoot === root ? symbol : t('play.shapeTitle', { symbol, shapeSymbol }),
      cells: shape ? listShapeCells(shape) : [],
    },
  };
}

/** What Chords mode shows. Each chord keeps its chosen voicing, so a progression can mix them. */
export function useChordMode({ mode, setup, noteNameStyle, viewStore }) {
  const { t } = useTranslation();
  const root = usePlaySetting('root');
  const chordType = useChordType();
  const { openNotes } = setup;
  const [voicingIndexes, setVoicingIndexes] = useState({});
  const chordKey = `${root} ${chordType.id} ${openNotes}`;
  const voicingIndex = voicingIndexes[chordKey] ?? 0;

  const voicings = useMemo(
    () => (mode === 'chords' ? listVoicings(root, chordType, openNotes) : []),
    [mode, root, chordType, openNotes]
  );
  const shape = voicings[voicingIndex];
  const display = useMemo(
    () => createDisplay({ shape, root, chordType, setup, noteNameStyle, t }),
    [shape, root, chordType, setup, noteNameStyle, t]
  );

  useEffect(() => {
    if (display.markers.length === 0) return;
    // The hand and the fret behind it fit at any zoom. Open strings far from them may stay hidden.
    const { minFret, maxFret } = getFretRange(display.markers);
    const range = { minFret: Math.max(minFret, maxFret - MAX_FRET_SPAN), maxFret };
    viewStore.setState(revealFrets(viewStore.getState(), range));
  }, [display, viewStore]);

  return {
    display,
    voicingIndex,
    voicingCount: voicings.length,
    selectVoicing: (index) => setVoicingIndexes({ ...voicingIndexes, [chordKey]: index }),
  };
}
