import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_TRANSPOSE } from '../../constants/guitar';
import { INSTRUMENTS } from '../../constants/instruments';
import { PLAY_MODES } from '../../constants/options';
import { useIsRecording } from '../../contexts/RecordingsContext';
import {
  useInstrument,
  usePlaySetting,
  useUpdatePlaySettings,
} from '../../contexts/usePlaySettings';
import { useTunings } from '../../contexts/useTunings';
import { formatSigned } from '../../utils/format';
import { createRange } from '../../utils/math';
import BackButton from '../BackButton';
import Chip from '../Chip';
import PedalboardButton from '../pedals/PedalboardButton';
import PickerChip from '../PickerChip';
import RecordButton from '../recordings/RecordButton';
import SegmentedControl from '../SegmentedControl';
import Toolbar from '../Toolbar';
import { getTuningName } from '../tunings/tuningLabels';
import TuningSheet from '../tunings/TuningSheet';
import CatalogPicker from './CatalogPicker';

const TUNING_CHIP_WIDTH_SHARE = 0.28;

const listTranspositions = () =>
  createRange(-MAX_TRANSPOSE, MAX_TRANSPOSE).map((id) => ({ id, label: formatSigned(id) }));

function PlayTopBar() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const mode = usePlaySetting('mode');
  const transpose = usePlaySetting('transpose');
  const instrument = useInstrument();
  const { tuning } = useTunings();
  const updateSettings = useUpdatePlaySettings();
  const isRecording = useIsRecording();
  const [isTuningSheetOpen, setIsTuningSheetOpen] = useState(false);

  return (
    <Toolbar
      trailing={
        <>
          <PedalboardButton isCompact />
          <RecordButton source="simulator" />
        </>
      }
    >
      <BackButton isCompact />
      <CatalogPicker
        testID="pick-guitar"
        title={t('play.guitar')}
        catalog={INSTRUMENTS}
        catalogName="guitars"
        columns={[2, 4]}
        hasMenu={false}
        disabled={isRecording}
        style={styles.guitarChip}
        selectedItem={instrument}
        onSelect={(instrumentId) => updateSettings({ instrumentId })}
      />
      <SegmentedControl
        isCompact
        label={t('play.mode')}
        testIDPrefix="mode"
        options={PLAY_MODES.map((id) => ({ id, label: t(`play.modes.${id}`) }))}
        selectedId={mode}
        onSelect={(value) => updateSettings({ mode: value })}
      />
      <Chip
        testID="pick-tuning"
        label={getTuningName(tuning, t)}
        aria-label={`${t('tuningSheet.title')}: ${getTuningName(tuning, t)}`}
        onPress={() => setIsTuningSheetOpen(true)}
        style={[styles.tuningChip, { maxWidth: width * TUNING_CHIP_WIDTH_SHARE }]}
      />
      <PickerChip
        testID="pick-transpose"
        icon="swap-vertical"
        title={t('play.transpose')}
        label={formatSigned(transpose)}
        isActive={transpose !== 0}
        columns={[5, 9]}
        listOptions={listTranspositions}
        selectedId={transpose}
        onSelect={(value) => updateSettings({ transpose: value })}
      />
      {isTuningSheetOpen && <TuningSheet onClose={() => setIsTuningSheetOpen(false)} />}
    </Toolbar>
  );
}

export default memo(PlayTopBar);

const styles = StyleSheet.create({
  guitarChip: { flexShrink: 0 },
  tuningChip: { flexShrink: 1 },
});
