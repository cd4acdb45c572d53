import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePedalboard } from '../../contexts/usePedalboard';
import IconButton from '../IconButton';
import Row from '../Row';
import { formatChain } from './formatChain';
import PedalboardSheet from './PedalboardSheet';

/** Opens the pedalboard: an icon in a toolbar, or otherwise a row that lists the chain. */
export default function PedalboardButton({ isCompact }) {
  const { t } = useTranslation();
  const { pedals } = usePedalboard();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('pedals.pages.chain');
  const buttonProps = { testID: 'open-pedalboard', onPress: () => setIsOpen(true) };

  return (
    <>
      {isCompact ? (
        <IconButton
          isCompact
          icon="options"
          label={title}
          isActive={pedals.some((pedal) => pedal.enabled)}
          {...buttonProps}
        />
      ) : (
        <Row title={title} detail={formatChain(pedals, t)} {...buttonProps} />
      )}
      {isOpen && <PedalboardSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
