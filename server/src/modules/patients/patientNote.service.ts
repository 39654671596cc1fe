import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { patientApi } from '@loquat/domain/patients/patient.api';
import type { ClinicContext, StaffContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';
import { findPatientIncludingDeleted, lockPatientForShare } from './patient.model';
import { insertNoteOnce, selectNotes } from './patientNote.model';

export async function listNotes(
  context: ClinicContext,
  { id, ...page }: ParsedInput<typeof patientApi.listNotes>,
) {
  requireFound(await findPatientIncludingDeleted(context, id));
  return selectNotes(context, id, page);
}

export async function addNote(
  context: StaffContext,
  { id, text, writtenAt, clientNoteId = randomUUID() }: ParsedInput<typeof patientApi.addNote>,
) {
  // A note written offline may name a patient who has since been merged.
  const { mergedIntoId } = requireFound(await findPatientIncludingDeleted(context, id));
  const patient = requireFound(await lockPatientForShare(context, mergedIntoId ?? id));

  const now = context.now.toISOString();
  const createdAt = writtenAt && writtenAt < now ? writtenAt : now;
  return insertNoteOnce(context, { patientId: patient.id, clientNoteId, text, createdAt });
}
