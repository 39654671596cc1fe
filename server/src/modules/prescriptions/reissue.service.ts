import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { hasPermission } from '@loquat/domain/staff/permissions';
import type { StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { lockPatientForShare } from '../patients/patient.model';
import { lockOwnVisit } from '../visits/visit.service';
import { createPrescriptions } from './prescribing.service';
import {
  findPrescription,
  selectSentBackPrescriptions,
  selectVisitPrescriptions,
} from './prescription.model';
import { cancelPendingPrescriptions, clearSentBack } from './prescriptionWrite.model';

export async function cancelWaitingPrescription(
  context: StaffContext,
  { id, reason, sendBack }: ParsedInput<typeof prescriptionApi.cancel>,
) {
  const { doctorId } = requireFound(await findPrescription(context, id));
  if (doctorId !== context.staff.id && !hasPermission(context.staff, 'manageStock')) {
    throw new DomainError('NOT_OWN_VISIT');
  }
  const cancellation = { cause: 'staff', text: reason, sentBack: sendBack } as const;
  const cancelledCount = await cancelPendingPrescriptions(context, { id }, cancellation);
  if (cancelledCount === 0) throw new DomainError('PRESCRIPTION_NOT_PENDING');
  return findPrescription(context, id);
}

export async function listSentBack(context: StaffContext) {
  return { items: await selectSentBackPrescriptions(context, context.staff.id) };
}

export async function dismissSentBack(context: StaffContext, { id }: { id: string }) {
  const { doctorId, visitId } = requireFound(await findPrescription(context, id));
  if (doctorId !== context.staff.id) throw new DomainError('NOT_OWN_VISIT');
  await clearSentBack(context, visitId, id);
  return null;
}

/** The original must be sent back or still waiting, so that the patient never gets both. */
async function withdrawOriginal(context: StaffContext, visitId: string, id: string) {
  if (await clearSentBack(context, visitId, id)) return;
  const belongsToVisit = requireFound(await findPrescription(context, id)).visitId === visitId;
  const cancellation = { cause: 'replaced', text: '', sentBack: false } as const;
  if (!belongsToVisit || (await cancelPendingPrescriptions(context, { id }, cancellation)) === 0) {
    throw new DomainError('PRESCRIPTION_NOT_REPLACEABLE');
  }
}

export async function reissuePrescription(
  context: StaffContext,
  { visitId, replacesId, confirmedWarnings, ...input }: ParsedInput<typeof prescriptionApi.reissue>,
) {
  const visit = await lockOwnVisit(context, visitId);
  if (visit.status === 'open') throw new DomainError('VISIT_OPEN');
  requireFound(await lockPatientForShare(context, visit.patientId));
  if (replacesId) await withdrawOriginal(context, visitId, replacesId);

  const existingItemIds = (await selectVisitPrescriptions(context, [visitId]))
    .filter((prescription) => prescription.status !== 'cancelled')
    .flatMap((prescription) => prescription.lines.map((line) => line.itemId));
  const [prescription] = await createPrescriptions(context, {
    visit,
    inputs: [{ ...input, fieldPrefix: '' }],
    confirmedWarnings,
    existingItemIds,
  });
  return prescription;
}
