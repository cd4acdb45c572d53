import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTunings } from '../../contexts/useTunings';
import FormSheet from '../FormSheet';
import TuningEditor from './TuningEditor';
import TuningList from './TuningList';

/** Picks a tuning. The editor opens in the same sheet, because iOS cannot swap modals at once. */
export default function TuningSheet({ onClose }) {
  const { t } = useTranslation();
  const { tuning, selectTuning, saveTuning, deleteTuning } = useTunings();
  /** The tuning in the editor, with `isChanged` once it differs from what is stored. */
  const [draft, setDraft] = useState(null);
  const editorTitle = t(draft?.id ? 'tuningSheet.editTitle' : 'tuningSheet.create');

  return (
    <FormSheet
      title={draft ? editorTitle : t('tuningSheet.title')}
      hasUnsavedInput={draft?.isChanged}
      onClose={onClose}
    >
      {draft ? (
        <TuningEditor
          draft={draft}
          onChange={(changes) => setDraft({ ...draft, ...changes, isChanged: true })}
          onSave={(name) => saveTuning({ ...draft, name }).then(onClose)}
          onDelete={() => deleteTuning(draft.id).then(() => setDraft(null))}
        />
      ) : (
        <TuningList
          onSelect={({ id }) => {
            onClose();
            selectTuning(id);
          }}
          onCreate={() => setDraft({ name: '', openNotes: tuning.openNotes })}
          onEdit={setDraft}
        />
      )}
    </FormSheet>
  );
}
