import type { ClinicContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { cancelPendingPrescriptions } from '../prescriptions/prescriptionWrite.model';
import { findPatientIncludingDeleted, lockPatients, updatePatientRow } from './patient.model';
import { closeOpenWork, countOpenWork } from './patientReferences.model';

export async function getDeletionImpact(context: ClinicContext, { id }: { id: string }) {
  requireFound(await findPatientIncludingDeleted(context, id));
  return countOpenWork(context, id);
}

export async function deletePatient(context: ClinicContext, { id }: { id: string }) {
  const [patient] = await lockPatients(context, [id]);
  requireFound(patient);
  // Closing the tickets first waits for a visit that is being started, so the count includes it.
  await closeOpenWork(context, id);
  const { openVisits } = await countOpenWork(context, id);
  if (openVisits > 0) throw new DomainError('PATIENT_HAS_OPEN_VISIT');

  const cancellation = { cause: 'patientDeleted', text: '', sentBack: false } as const;
  await cancelPendingPrescriptions(context, { patientId: id }, cancellation);
  return updatePatientRow(context, id, { deletedAt: context.now });
}

export async function restorePatient(context: ClinicContext, { id }: { id: string }) {
  const patient = requireFound(await findPatientIncludingDeleted(context, id));
  if (patient.mergedIntoId) throw new DomainError('NOT_FOUND');
  return updatePatientRow(context, id, { deletedAt: null });
}
