import { useTranslation } from 'react-i18next';
import { useStore } from '../../contexts/useStore';
import StateMessage from '../StateMessage';
import InputControls from './InputControls';
import InputProblem from './InputProblem';
import { useLiveInput } from './useLiveInput';

export default function LiveInputPanel() {
  const { t } = useTranslation();
  const liveInput = useLiveInput();
  const { status, ...input } = useStore(liveInput.state);

  if (status === 'opening') return <StateMessage title={t('live.opening')} />;
  if (status === 'active') return <InputControls liveInput={liveInput} {...input} />;
  return <InputProblem status={status} onRetry={liveInput.open} />;
}
