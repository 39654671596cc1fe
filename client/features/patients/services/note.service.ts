import type { PatientSummary } from '@loquat/domain/patients/patient.api';
import { randomUUID } from 'expo-crypto';
import { flushOutbox } from '@/shared/offline/outboxSender';
import {
  putOutboxEntry,
  removeOutboxEntry,
  useOutboxStore,
  type OutboxEntry,
} from '@/shared/offline/outboxStore';

function filterNotes(entries: OutboxEntry[], patientId: string) {
  return entries
    .filter((entry) => entry.kind === 'note')
    .filter(({ input }) => input.id === patientId);
}

function findTypedNote(patientId: string) {
  return filterNotes(useOutboxStore.getState().entries, patientId).find(
    (entry) => entry.isBeingTyped,
  );
}

export function useUnsentNotes(patientId: string) {
  const entries = useOutboxStore((state) => state.entries);
  return filterNotes(entries, patientId);
}

/** Stores the note that is being typed. It is not sent until `submitNote`. */
export function storeTypedNote(patient: Pick<PatientSummary, 'id' | 'name'>, text: string): void {
  const id = findTypedNote(patient.id)?.id ?? randomUUID();
  if (!text) return removeOutboxEntry(id);
  putOutboxEntry({
    id,
    kind: 'note',
    isBeingTyped: true,
    patientName: patient.name,
    queuedAt: Date.now(),
    input: { id: patient.id, text, clientNoteId: id },
  });
}

export function submitNote(patientId: string): void {
  const entry = findTypedNote(patientId);
  if (!entry) return;
  putOutboxEntry({
    ...entry,
    isBeingTyped: false,
    input: { ...entry.input, writtenAt: new Date().toISOString() },
  });
  void flushOutbox();
}
