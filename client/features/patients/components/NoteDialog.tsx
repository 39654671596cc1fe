import { MAX_NOTE_LENGTH, type PatientSummary } from '@loquat/domain/patients/patient.api';
import { Button, Dialog, TextField } from '@/components/ui';
import { useCommonStrings } from '@/shared/i18n/locales';
import { usePatientStrings } from '../locales';
import { storeTypedNote, submitNote, useUnsentNotes } from '../services/note.service';

export function NoteDialog({ patient, onClose }: { patient: PatientSummary; onClose: () => void }) {
  const t = usePatientStrings();
  const common = useCommonStrings();
  const text = useUnsentNotes(patient.id).find((entry) => entry.isBeingTyped)?.input.text ?? '';
  function saveNote() {
    submitNote(patient.id);
    onClose();
  }
  return (
    <Dialog
      title={t('addNote')}
      onClose={onClose}
      actions={
        <Button variant="main" label={common('save')} disabled={!text.trim()} onPress={saveNote} />
      }
    >
      <TextField
        label={t('note')}
        hint={t('noteHint')}
        multiline
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={(value) => storeTypedNote(patient, value)}
      />
    </Dialog>
  );
}
