import { useSettingsDocument } from './StorageContext';

/** [{ language, noteNameStyle }, updatePreferences] */
export const usePreferences = () => useSettingsDocument('preferences');

export function useNoteNameStyle() {
  const [preferences] = usePreferences();
  return preferences.noteNameStyle;
}
