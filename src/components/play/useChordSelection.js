import { useEffect, useRef } from 'react';
import { CHORD_TYPES } from '../../constants/chordTypes';
import { useLicense } from '../../contexts/LicenseContext';
import { useSound } from '../../contexts/SoundContext';
import {
  useChordType,
  usePlaySetting,
  useUpdatePlaySettings,
} from '../../contexts/usePlaySettings';
import { addRecentChord, isSameChord } from '../../music/chords/recentChords';
import { getById } from '../../utils/collections';

/**
 * Changes the chord and keeps the list of recent ones. Going from G to Am takes two picks and
 * passes through A, which leaves the list again unless it was played.
 */
export function useChordSelection() {
  const { guitar } = useSound();
  const root = usePlaySetting('root');
  const chordType = useChordType();
  const storedChords = usePlaySetting('recentChords');
  const updateSettings = useUpdatePlaySettings();
  const { isLocked } = useLicense();
  const currentChord = { root, chordTypeId: chordType.id };
  const unlockedChords = storedChords.filter(
    (chord) => !isLocked(getById(CHORD_TYPES, chord.chordTypeId))
  );
  const recentChords = addRecentChord(unlockedChords, currentChord);
  /** After a first pick: the field that it changed, and the list before it. */
  const firstPickRef = useRef(null);

  useEffect(
    () =>
      guitar.on('note', () => {
        firstPickRef.current = null;
      }),
    [guitar]
  );

  function pickField(field, value) {
    const firstPick = firstPickRef.current;
    const isSecondPick = firstPick !== null && firstPick.field !== field;
    const chord = { ...currentChord, [field]: value };
    const previousChords = isSecondPick ? firstPick.recentChords : recentChords;
    firstPickRef.current = isSecondPick ? null : { field, recentChords };
    updateSettings({ ...chord, recentChords: addRecentChord(previousChords, chord) });
  }

  function selectRecentChord(chord) {
    firstPickRef.current = null;
    updateSettings({ ...chord, recentChords });
  }

  return {
    recentChords,
    isCurrentChord: (chord) => isSameChord(chord, currentChord),
    pickRoot: (root) => pickField('root', root),
    pickChordType: (chordTypeId) => pickField('chordTypeId', chordTypeId),
    selectRecentChord,
  };
}
