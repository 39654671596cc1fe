import { shiftDay } from '@loquat/domain/common/days';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { FollowUp, followUpApi } from '@loquat/domain/follow-ups/followUp.api';
import type { ClinicContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { lockPatientForShare } from '../patients/patient.model';
import { getActiveDoctor } from '../staff/staff.service';
import { findVisit } from '../visits/visit.model';
import { findFollowUp, insertFollowUp, updateOpenFollowUpRow } from './followUp.model';

type OutcomeInput = ParsedInput<typeof followUpApi.complete>;

async function updateOpenFollowUp(
  context: ClinicContext,
  id: string,
  changes: Parameters<typeof updateOpenFollowUpRow>[2],
): Promise<FollowUp> {
  const wasOpen = await updateOpenFollowUpRow(context, id, changes);
  const followUp = requireFound(await findFollowUp(context, id));
  if (!wasOpen) throw new DomainError('FOLLOW_UP_CLOSED');
  return followUp;
}

export async function createFollowUp(
  context: ClinicContext,
  input: ParsedInput<typeof followUpApi.create>,
) {
  requireFound(await lockPatientForShare(context, input.patientId));
  if (input.doctorId) await getActiveDoctor(context, input.doctorId);
  const visit = input.visitId ? requireFound(await findVisit(context, input.visitId)) : null;
  if (visit && visit.patientId !== input.patientId) throw new DomainError('NOT_FOUND');

  const doctorId = input.doctorId ?? visit?.doctorId;
  const { id } = await insertFollowUp(context, { ...input, doctorId });
  return findFollowUp(context, id);
}

export function rescheduleFollowUp(
  context: ClinicContext,
  { id, due }: ParsedInput<typeof followUpApi.reschedule>,
) {
  return updateOpenFollowUp(context, id, { due });
}

export function recordNoAnswer(context: ClinicContext, { id }: { id: string }) {
  return updateOpenFollowUp(context, id, {
    noAnswerCount: (eb) => eb('noAnswerCount', '+', 1),
    lastNoAnswerAt: context.now,
  });
}

export function cancelFollowUp(context: ClinicContext, { id, outcome }: OutcomeInput) {
  return updateOpenFollowUp(context, id, { status: 'cancelled', outcome, closedAt: context.now });
}

export async function completeFollowUp(context: ClinicContext, { id, outcome }: OutcomeInput) {
  const changes = { status: 'done', outcome, closedAt: context.now } as const;
  const followUp = await updateOpenFollowUp(context, id, changes);
  const { patientId, visitId, doctorId, note, repeatDays } = followUp;
  if (repeatDays) {
    // Counted from today, so that a late completion does not plan an already overdue follow-up.
    const due = shiftDay(context.today, repeatDays);
    await insertFollowUp(context, { patientId, visitId, doctorId, note, repeatDays, due });
  }
  return followUp;
}

/** Passes over follow-ups that someone closed meanwhile, because nothing may block Finish. */
export async function completeFollowUpsAtVisit(
  context: ClinicContext,
  patientId: string,
  ids: readonly string[],
): Promise<void> {
  for (const id of ids) {
    const followUp = await findFollowUp(context, id);
    if (followUp?.patientId !== patientId) throw new DomainError('NOT_FOUND');
    if (followUp.status === 'due') await completeFollowUp(context, { id, outcome: '' });
  }
}
