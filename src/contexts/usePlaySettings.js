import { useMemo } from 'react';
import { CHORD_TYPES, DEFAULT_CHORD_TYPE_ID } from '../constants/chordTypes';
import { DEFAULT_INSTRUMENT_ID, INSTRUMENTS } from '../constants/instruments';
import { DEFAULT_SCALE_ID, SCALES } from '../constants/scales';
import { getById } from '../utils/collections';
import { useLicense } from './LicenseContext';
import { useSettingsDocument } from './StorageContext';
import { useTunings } from './useTunings';

/** The stored play settings, with their ids resolved to catalog items. */
export function usePlaySettings() {
  const [settings, updateSettings] = useSettingsDocument('playSettings');
  const { tuning } = useTunings();
  const { isLocked } = useLicense();
  const setup = useMemo(
    () => ({ openNotes: tuning.openNotes, transpose: settings.transpose }),
    [tuning, settings.transpose]
  );

  /** The stored choice stays, and applies again if the license returns. */
  function getUnlockedItem(catalog, id, freeId) {
    const item = getById(catalog, id);
    return isLocked(item) ? getById(catalog, freeId) : item;
  }

  return {
    settings,
    updateSettings,
    tuning,
    setup,
    instrument: getUnlockedItem(INSTRUMENTS, settings.instrumentId, DEFAULT_INSTRUMENT_ID),
    scale: getUnlockedItem(SCALES, settings.scaleId, DEFAULT_SCALE_ID),
    chordType: getUnlockedItem(CHORD_TYPES, settings.chordTypeId, DEFAULT_CHORD_TYPE_ID),
  };
}
