import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaySetting, useUpdatePlaySettings } from '../../contexts/usePlaySettings';
import { useTunings } from '../../contexts/useTunings';
import { usePreferences } from '../../contexts/usePreferences';
import { formatNoteName, NOTE_NAME_STYLES } from '../../music/noteNames';
import Panel from '../Panel';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';
import { formatOpenNotes, getTuningName } from '../tunings/tuningLabels';
import TuningSheet from '../tunings/TuningSheet';

const NOTE_NAME_OPTIONS = NOTE_NAME_STYLES.map((id) => ({
  id,
  label: ['C', 'D', 'E'].map((name) => formatNoteName(name, id)).join(' '),
}));

export default function FretboardSettings() {
  const { t } = useTranslation();
  const leftHanded = usePlaySetting('leftHanded');
  const updateSettings = useUpdatePlaySettings();
  const { tuning } = useTunings();
  const [preferences, updatePreferences] = usePreferences();
  const [isTuningSheetOpen, setIsTuningSheetOpen] = useState(false);

  return (
    <Panel title={t('settings.fretboard')}>
      <Row
        testID="default-tuning"
        title={t('settings.defaultTuning')}
        detail={`${getTuningName(tuning, t)} · ${formatOpenNotes(tuning.openNotes, preferences.noteNameStyle)}`}
        onPress={() => setIsTuningSheetOpen(true)}
      />
      <Row
        testID="left-handed"
        title={t('settings.leftHanded')}
        detail={t('settings.leftHandedDetail')}
        toggle={{
          value: leftHanded,
          onChange: (value) => updateSettings({ leftHanded: value }),
        }}
      />
      <Row title={t('settings.noteNames')}>
        <SegmentedControl
          label={t('settings.noteNames')}
          testIDPrefix="note-names"
          options={NOTE_NAME_OPTIONS}
          selectedId={preferences.noteNameStyle}
          onSelect={(noteNameStyle) => updatePreferences({ noteNameStyle })}
        />
      </Row>
      {isTuningSheetOpen && <TuningSheet onClose={() => setIsTuningSheetOpen(false)} />}
    </Panel>
  );
}
