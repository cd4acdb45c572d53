import { useTranslation } from 'react-i18next';
import { BUFFER_FRAME_SIZES } from '../../constants/options';
import { useSound } from '../../contexts/SoundContext';
import { useSettingsDocument } from '../../contexts/StorageContext';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';

export default function BufferSizeSetting() {
  const { t } = useTranslation();
  const { bufferFrameOptions } = useSound();
  const [audioSettings, updateAudioSettings] = useSettingsDocument('audioSettings');
  const isFixed = bufferFrameOptions.length === 0;

  return (
    <Row
      title={t('settings.bufferSize')}
      detail={
        isFixed
          ? t('settings.bufferFixed')
          : t('settings.bufferDetail', { min: bufferFrameOptions[0] })
      }
    >
      <SegmentedControl
        label={t('settings.bufferSize')}
        testIDPrefix="buffer"
        options={BUFFER_FRAME_SIZES.map((id) => ({
          id,
          label: String(id),
          disabled: !bufferFrameOptions.includes(id),
        }))}
        selectedId={audioSettings.bufferFrames}
        onSelect={(bufferFrames) => updateAudioSettings({ bufferFrames })}
      />
    </Row>
  );
}
