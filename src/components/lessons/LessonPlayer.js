import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSound } from '../../contexts/SoundContext';
import { useAppStateEffect } from '../../contexts/useAppStateEffect';
import { useLessonProgress } from '../../contexts/useLessonProgress';
import { useNoteNameStyle } from '../../contexts/usePreferences';
import { useScreenAwake } from '../../contexts/useScreenAwake';
import { useStore } from '../../contexts/useStore';
import { createLessonRunner } from '../../services/createLessonRunner';
import LandscapeScreen from '../LandscapeScreen';
import LessonNeck from './LessonNeck';
import LessonTopBar from './LessonTopBar';
import NoteHighway from './NoteHighway';

export default function LessonPlayer({ lesson }) {
  const { guitar } = useSound();
  const { recordAttempt } = useLessonProgress();
  const noteNameStyle = useNoteNameStyle();
  const [tempoPercent, setTempoPercent] = useState(100);
  const runner = useMemo(
    () =>
      createLessonRunner({ lesson, guitar, onFinish: (score) => recordAttempt(lesson.id, score) }),
    [lesson, guitar, recordAttempt]
  );
  const isDemoRunning = useStore(runner.state, (state) => state.phase === 'demo');

  // A slow demo can outlast the screen timeout.
  useScreenAwake(isDemoRunning);
  useAppStateEffect('background', runner.stopRun);
  useFocusEffect(useCallback(() => runner.stopRun, [runner]));
  useEffect(() => guitar.on('dampAll', runner.handleDampAll), [guitar, runner]);

  return (
    <LandscapeScreen>
      <LessonTopBar
        lesson={lesson}
        runner={runner}
        tempoPercent={tempoPercent}
        onTempoChange={setTempoPercent}
      />
      <NoteHighway lesson={lesson} runnerState={runner.state} noteNameStyle={noteNameStyle} />
      <LessonNeck
        lesson={lesson}
        runner={runner}
        noteNameStyle={noteNameStyle}
        onRetry={() => runner.startAttempt(tempoPercent / 100)}
      />
    </LandscapeScreen>
  );
}
