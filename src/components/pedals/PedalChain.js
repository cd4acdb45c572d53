import { useTranslation } from 'react-i18next';
import { usePedalboard } from '../../contexts/usePedalboard';
import StateMessage from '../StateMessage';
import DraggablePedal from './DraggablePedal';

export default function PedalChain() {
  const { t } = useTranslation();
  const { pedals, actions } = usePedalboard();

  if (pedals.length === 0) {
    return (
      <StateMessage
        icon="options"
        title={t('pedals.emptyTitle')}
        message={t('pedals.emptyMessage')}
      />
    );
  }
  return pedals.map((pedal, index) => (
    <DraggablePedal
      key={pedal.id}
      pedal={pedal}
      index={index}
      pedalCount={pedals.length}
      actions={actions}
    />
  ));
}
