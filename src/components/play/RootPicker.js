import { useTranslation } from 'react-i18next';
import { useNoteNameStyle } from '../../contexts/usePreferences';
import { formatNoteName } from '../../music/noteNames';
import { createRange } from '../../utils/math';
import PickerChip from '../PickerChip';

/** `spellRoot(root)` spells the current scale or chord on a root, which decides the root's name. */
export default function RootPicker({ root, spellRoot, onSelect }) {
  const { t } = useTranslation();
  const noteNameStyle = useNoteNameStyle();
  const formatRoot = (candidate) =>
    formatNoteName(spellRoot(candidate).noteNames[0], noteNameStyle);

  return (
    <PickerChip
      testID="pick-root"
      isActive
      title={t('play.root')}
      label={formatRoot(root)}
      columns={[4, 6]}
      listOptions={() => createRange(0, 11).map((id) => ({ id, label: formatRoot(id) }))}
      selectedId={root}
      onSelect={onSelect}
    />
  );
}
