// One hook per setting, so that a new root re-renders the neck and not Home or the top bar.
import { useMemo } from 'react';
import { CHORD_TYPES, DEFAULT_CHORD_TYPE_ID } from '../constants/chordTypes';
import { DEFAULT_INSTRUMENT_ID, INSTRUMENTS } from '../constants/instruments';
import { DEFAULT_SCALE_ID, SCALES } from '../constants/scales';
import { getById } from '../utils/collections';
import { useLicense } from './LicenseContext';
import { useDocuments } from './StorageContext';
import { useStore } from './useStore';
import { useTunings } from './useTunings';

export const usePlaySetting = (name) =>
  useStore(useDocuments().playSettings, (settings) => settings[name]);

export const useUpdatePlaySettings = () => useDocuments().playSettings.updateFields;

/** A locked choice stays stored, and applies again if the license returns. */
function useUnlockedItem(catalog, settingName, freeId) {
  const { isLocked } = useLicense();
  const item = getById(catalog, usePlaySetting(settingName));
  return isLocked(item) ? getById(catalog, freeId) : item;
}

export const useInstrument = () =>
  useUnlockedItem(INSTRUMENTS, 'instrumentId', DEFAULT_INSTRUMENT_ID);
export const useScale = () => useUnlockedItem(SCALES, 'scaleId', DEFAULT_SCALE_ID);
export const useChordType = () =>
  useUnlockedItem(CHORD_TYPES, 'chordTypeId', DEFAULT_CHORD_TYPE_ID);

export function useSetup() {
  const { openNotes } = useTunings().tuning;
  const transpose = usePlaySetting('transpose');
  return useMemo(() => ({ openNotes, transpose }), [openNotes, transpose]);
}
