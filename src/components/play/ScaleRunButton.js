import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_VELOCITY } from '../../constants/guitar';
import { useSound } from '../../contexts/SoundContext';
import { useStore } from '../../contexts/useStore';
import { revealFrets } from '../../music/neckGeometry';
import { getFretRange } from '../../music/notes';
import { createScaleRun } from '../../music/positions';
import IconButton from '../IconButton';

const NOTE_INTERVAL_MS = 260;
const LAST_NOTE_MS = 900;

const createRunNotes = (run) =>
  run.map(({ string, fret, midi }, index) => ({
    string,
    fret,
    midi,
    velocity: DEFAULT_VELOCITY,
    delayMs: index * NOTE_INTERVAL_MS,
    durMs: index === run.length - 1 ? LAST_NOTE_MS : NOTE_INTERVAL_MS,
  }));

/** Plays `cells` up and down. With `root`, the run goes from root to root. */
export default function ScaleRunButton({ cells, root, viewStore }) {
  const { t } = useTranslation();
  const { guitar } = useSound();
  const isSoundReady = useStore(guitar.status) === 'ready';
  const [playingCells, setPlayingCells] = useState(null);
  const isPlaying = playingCells === cells;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const notes = createRunNotes(createScaleRun(cells, root));
    const stopRun = () => setPlayingCells(null);
    guitar.playNotes(notes);
    viewStore.setState(revealFrets(viewStore.getState(), getFretRange(cells)));
    const timer = setTimeout(stopRun, notes.at(-1).delayMs + LAST_NOTE_MS);
    const unsubscribe = guitar.on('dampAll', stopRun);
    return () => {
      clearTimeout(timer);
      // The listener is still subscribed, so a change of `cells` also clears `playingCells`.
      guitar.dampAll();
      unsubscribe();
    };
  }, [isPlaying, cells, root, guitar, viewStore]);

  return (
    <IconButton
      testID="play-scale"
      isCompact
      disabled={!isSoundReady}
      isActive={isPlaying}
      icon={isPlaying ? 'stop' : 'play'}
      label={t(isPlaying ? 'play.stopScale' : 'play.playScale')}
      onPress={() => setPlayingCells(isPlaying ? null : cells)}
    />
  );
}
