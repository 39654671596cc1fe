import type { Page, ParsedInput } from '@loquat/domain/common/endpoint';
import type { Visit, visitApi } from '@loquat/domain/visits/visit.api';
import type { ClinicContext, StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { createPrescriptions } from '../prescriptions/prescribing.service';
import { selectVisitPrescriptions } from '../prescriptions/prescription.model';
import { updateTicketRow } from '../queue/ticket.model';
import { lockQueuedTicket } from '../queue/ticket.service';
import { findVisit, insertVisit, lockVisit, selectVisits, updateVisitRow } from './visit.model';

export async function listVisits(
  context: ClinicContext,
  input: ParsedInput<typeof visitApi.list>,
): Promise<Page<Visit>> {
  const page = await selectVisits(context, input);
  const visitIds = page.items.map((visit) => visit.id);
  const prescriptions = await selectVisitPrescriptions(context, visitIds);
  const items = page.items.map((visit) => ({
    ...visit,
    prescriptions: prescriptions.filter(({ visitId }) => visitId === visit.id),
  }));
  return { ...page, items };
}

export async function getVisit(context: ClinicContext, { id }: { id: string }): Promise<Visit> {
  const visit = requireFound(await findVisit(context, id));
  return { ...visit, prescriptions: await selectVisitPrescriptions(context, [id]) };
}

export async function startVisit(
  context: StaffContext,
  { ticketId }: ParsedInput<typeof visitApi.start>,
): Promise<Visit> {
  const { patientId, doctorId } = await lockQueuedTicket(context, ticketId);
  if (doctorId !== context.staff.id) throw new DomainError('NOT_OWN_VISIT');
  await updateTicketRow(context, ticketId, { status: 'in_consult' });
  return getVisit(context, await insertVisit(context, { ticketId, patientId, doctorId }));
}

export async function finishVisit(
  context: StaffContext,
  { id, prescriptions: prescriptionInputs, ...record }: ParsedInput<typeof visitApi.finish>,
): Promise<Visit> {
  const visit = requireFound(await lockVisit(context, id));
  if (visit.doctorId !== context.staff.id) throw new DomainError('NOT_OWN_VISIT');
  if (visit.status === 'closed') throw new DomainError('VISIT_CLOSED');

  const prescriptions = await createPrescriptions(context, id, prescriptionInputs);
  const changes = { ...record, status: 'closed', closedAt: context.now.toISOString() } as const;
  await updateVisitRow(context, id, changes);
  await updateTicketRow(context, visit.ticketId, { status: 'done' });
  return { ...visit, ...changes, prescriptions };
}
