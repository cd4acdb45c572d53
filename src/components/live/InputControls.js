import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { INPUT_GAIN_DB } from '../../constants/options';
import { typography } from '../../constants/theme';
import { useIsRecording } from '../../contexts/RecordingsContext';
import { useSettingsDocument } from '../../contexts/StorageContext';
import { useScreenAwake } from '../../contexts/useScreenAwake';
import { formatSigned } from '../../utils/format';
import Banner from '../Banner';
import IconButton from '../IconButton';
import Panel from '../Panel';
import PedalboardButton from '../pedals/PedalboardButton';
import RecordButton from '../recordings/RecordButton';
import Row from '../Row';
import ValueSlider from '../ValueSlider';
import LevelMeter from './LevelMeter';

const HIGH_LATENCY_MS = 40;

function describeLatency(latency, t) {
  if (latency === undefined) return t('live.measuring');
  if (latency === null) return t('live.notMeasured');
  return t(latency.isEstimate ? 'live.estimatedLatency' : 'units.milliseconds', {
    value: latency.ms,
  });
}

export default function InputControls({ liveInput, device, monitor, latency }) {
  const { t } = useTranslation();
  const [{ inputGainDb }] = useSettingsDocument('audioSettings');
  const isRecording = useIsRecording();
  const gainText = t('units.decibels', { value: formatSigned(inputGainDb) });
  // Both hands are on a real guitar, and a locked screen would close the input.
  useScreenAwake(true);

  return (
    <>
      <RecordButton source="live" isWide />
      {!device.isExternal && (
        <Banner testID="feedback-warning" message={t('live.feedbackWarning')} />
      )}
      <Panel>
        <Row
          testID="input-device"
          title={device.name || t('live.microphone')}
          detail={t(device.isExternal ? 'live.externalInput' : 'live.microphone')}
          trailing={
            <IconButton
              icon="refresh"
              label={t('live.detectAgain')}
              disabled={isRecording}
              onPress={liveInput.open}
            />
          }
        />
        <Row
          testID="monitor"
          title={t('live.monitor')}
          detail={t('live.monitorDetail')}
          toggle={{ value: monitor, onChange: liveInput.setMonitor }}
        />
        <LevelMeter />
        <Row title={t('live.gain')} trailing={<Text style={typography.value}>{gainText}</Text>}>
          <ValueSlider
            testID="input-gain"
            label={t('live.gain')}
            value={inputGainDb}
            valueText={gainText}
            {...INPUT_GAIN_DB}
            step={1}
            onChange={liveInput.setGain}
          />
        </Row>
        <PedalboardButton />
        <Row
          title={t('live.latency')}
          trailing={
            <Text testID="latency" style={typography.value}>
              {describeLatency(latency, t)}
            </Text>
          }
        />
      </Panel>
      {latency?.ms > HIGH_LATENCY_MS && (
        <Banner testID="latency-warning" message={t('live.highLatency')} />
      )}
    </>
  );
}
