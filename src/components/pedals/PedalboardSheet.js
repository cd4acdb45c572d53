import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PEDALS, PEDAL_KINDS } from '../../constants/pedals';
import { useEngineState } from '../../contexts/SoundContext';
import { usePedalboard } from '../../contexts/usePedalboard';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import EngineGate from '../EngineGate';
import FormSheet from '../FormSheet';
import OptionGrid from '../OptionGrid';
import PedalChain from './PedalChain';
import PresetList from './PresetList';

export default function PedalboardSheet({ onClose }) {
  const { t } = useTranslation();
  const { session } = useEngineState();
  const { pedals, actions } = usePedalboard();
  /** 'chain', 'add' or 'presets' */
  const [page, setPage] = useState('chain');
  const [presetName, setPresetName] = useState('');

  function addPedal(option) {
    actions.addPedal(option.id);
    setPage('chain');
  }

  function loadPreset(preset) {
    actions.loadPreset(preset);
    setPage('chain');
  }

  const kindOptions = PEDAL_KINDS.map((id) => ({ id, label: t(`pedals.kinds.${id}`) }));
  const pages = {
    chain: <PedalChain />,
    add:
      pedals.length < MAX_PEDALS ? (
        <OptionGrid options={kindOptions} columns={[2, 5]} onSelect={addPedal} />
      ) : (
        <Banner message={t('pedals.full', { max: MAX_PEDALS })} />
      ),
    presets: (
      <PresetList nameText={presetName} onChangeNameText={setPresetName} onLoad={loadPreset} />
    ),
  };

  const footer =
    page === 'chain' ? (
      <ButtonRow>
        <Button
          testID="add-pedal"
          icon="add"
          label={t('pedals.pages.add')}
          onPress={() => setPage('add')}
        />
        <Button
          testID="open-presets"
          variant="secondary"
          icon="bookmark-outline"
          label={t('pedals.pages.presets')}
          onPress={() => setPage('presets')}
        />
      </ButtonRow>
    ) : (
      <Button
        testID="back-to-pedals"
        variant="secondary"
        icon="chevron-back"
        label={t('pedals.backToChain')}
        onPress={() => setPage('chain')}
      />
    );

  return (
    <FormSheet
      title={t(`pedals.pages.${page}`)}
      hasUnsavedInput={presetName.trim() !== ''}
      footer={session && footer}
      onClose={onClose}
    >
      <EngineGate>{pages[page]}</EngineGate>
    </FormSheet>
  );
}
