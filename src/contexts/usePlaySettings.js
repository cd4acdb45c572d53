import { useMemo } from 'react';
import { CHORD_TYPES } from '../constants/chordTypes';
import { INSTRUMENTS } from '../constants/instruments';
import { SCALES } from '../constants/scales';
import { getById } from '../utils/collections';
import { useSettingsDocument } from './StorageContext';
import { useTunings } from './useTunings';

/** The stored play settings, with their ids resolved to catalog items. */
export function usePlaySettings() {
  const [settings, updateSettings] = useSettingsDocument('playSettings');
  const { tuning } = useTunings();
  const setup = useMemo(
    () => ({ openNotes: tuning.openNotes, transpose: settings.transpose }),
    [tuning, settings.transpose]
  );

  return {
    settings,
    updateSettings,
    tuning,
    setup,
    instrument: getById(INSTRUMENTS, settings.instrumentId),
    scale: getById(SCALES, settings.scaleId),
    chordType: getById(CHORD_TYPES, settings.chordTypeId),
  };
}
