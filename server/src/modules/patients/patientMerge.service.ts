import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { formatPhone } from '@loquat/domain/common/formatting';
import { mergeProfiles } from '@loquat/domain/patients/merge';
import type { Patient, patientApi } from '@loquat/domain/patients/patient.api';
import type { StaffContext } from '../../shared/context';
import { createFieldError, requireFound } from '../../shared/errors';
import { lockPatients, updatePatientRow } from './patient.model';
import { addNote } from './patientNote.service';
import { reassignPatientRows } from './patientReferences.model';

export async function mergePatients(
  context: StaffContext,
  { id, duplicateId }: ParsedInput<typeof patientApi.merge>,
): Promise<Patient> {
  if (id === duplicateId) {
    throw createFieldError('duplicateId', {
      en: 'Choose another patient.',
      zh: '请选择另一位患者。',
    });
  }
  const patients = await lockPatients(context, [id, duplicateId]);
  const survivor = requireFound(patients.find((patient) => patient.id === id));
  const duplicate = requireFound(patients.find((patient) => patient.id === duplicateId));

  await reassignPatientRows(context, duplicateId, id);
  await updatePatientRow(context, duplicateId, { deletedAt: context.now, mergedIntoId: id });
  if (duplicate.phone && survivor.phone && duplicate.phone !== survivor.phone) {
    // A profile holds one phone, so the other stays on record as a note.
    const text = `#${duplicate.recordNumber} ${duplicate.name}: ${formatPhone(duplicate.phone)}`;
    await addNote(context, { id, text });
  }
  return updatePatientRow(context, id, mergeProfiles(survivor, duplicate));
}
