import { note } from '@tonaljs/pitch-note';
import { useEffect, useMemo } from 'react';
import { INSTRUMENTS } from '../../constants/instruments';
import { SCALES } from '../../constants/scales';
import { usePlaySetting } from '../../contexts/usePlaySettings';
import { useStore } from '../../contexts/useStore';
import { createLessonMarkers } from '../../music/lessons/lessonMarkers';
import { LESSON_SETUP } from '../../music/lessons/parseTab';
import { revealFrets } from '../../music/neckGeometry';
import { createNoteNamer } from '../../music/noteNames';
import { getFretRange } from '../../music/notes';
import { spellScale } from '../../music/spelling';
import { getById } from '../../utils/collections';
import Fretboard from '../fretboard/Fretboard';
import { useNeckView } from '../fretboard/useNeckView';
import LessonOverlay from './LessonOverlay';

/** Wide frets make a lesson easier on glass. revealFrets zooms out if its notes need more room. */
const PREFERRED_ZOOM = 2;

export default function LessonNeck({ lesson, runner, noteNameStyle, onRetry }) {
  const leftHanded = usePlaySetting('leftHanded');
  const viewStore = useNeckView(PREFERRED_ZOOM);
  const phase = useStore(runner.state, (state) => state.phase);
  const cueIndex = useStore(runner.state, (state) => state.cueIndex);

  const namer = useMemo(() => {
    const [rootName, scaleId] = lesson.key;
    const { pitchClassNames } = spellScale(note(rootName).chroma, getById(SCALES, scaleId));
    return createNoteNamer(pitchClassNames, noteNameStyle);
  }, [lesson, noteNameStyle]);

  // The whole lesson fits one view, so the neck moves only when a run starts or ends.
  useEffect(() => {
    viewStore.setState(revealFrets(viewStore.getState(), getFretRange(lesson.notes)));
  }, [viewStore, lesson, phase]);

  return (
    <Fretboard
      viewStore={viewStore}
      instrument={getById(INSTRUMENTS, lesson.instrumentId)}
      setup={LESSON_SETUP}
      display={{
        namer,
        barres: [],
        markers: createLessonMarkers(lesson.notes.slice(cueIndex), namer),
      }}
      leftHanded={leftHanded}
      // Distorted strings do not die away, and would blur into each other.
      letRing={lesson.instrumentId !== 'overdrive'}
      hasStrip={false}
      isViewLocked={phase === 'attempt'}
      onTouchNote={runner.scoreNote}
    >
      <LessonOverlay lesson={lesson} runner={runner} onRetry={onRetry} />
    </Fretboard>
  );
}
