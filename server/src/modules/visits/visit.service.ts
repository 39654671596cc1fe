import type { Page, ParsedInput } from '@loquat/domain/common/endpoint';
import type { Visit, visitApi } from '@loquat/domain/visits/visit.api';
import type { ClinicContext, StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { selectVisitPrescriptions } from '../prescriptions/prescription.model';
import { updateTicketRow } from '../queue/ticket.model';
import { lockQueuedTicket } from '../queue/ticket.service';
import { insertAddendum, selectAddenda } from './addendum.model';
import { selectCharges } from './charge.model';
import { selectDraftState } from './draft.model';
import { countVisitsUpTo, findVisit, insertVisit, lockVisit, selectVisits } from './visit.model';

async function attachChildRows(
  context: ClinicContext,
  visits: Omit<Visit, 'prescriptions' | 'charges' | 'addenda'>[],
): Promise<Visit[]> {
  const visitIds = visits.map((visit) => visit.id);
  const [prescriptions, charges, addenda] = await Promise.all([
    selectVisitPrescriptions(context, visitIds),
    selectCharges(context, visitIds),
    selectAddenda(context, visitIds),
  ]);
  return visits.map((visit) => {
    const belongsToVisit = ({ visitId }: { visitId: string }) => visitId === visit.id;
    return {
      ...visit,
      prescriptions: prescriptions.filter(belongsToVisit),
      charges: charges.filter(belongsToVisit),
      addenda: addenda.filter(belongsToVisit),
    };
  });
}

export async function listVisits(
  context: ClinicContext,
  input: ParsedInput<typeof visitApi.list>,
): Promise<Page<Visit>> {
  const page = await selectVisits(context, input);
  return { ...page, items: await attachChildRows(context, page.items) };
}

export async function getVisit(context: ClinicContext, id: string): Promise<Visit> {
  const [visit] = await attachChildRows(context, [requireFound(await findVisit(context, id))]);
  return requireFound(visit);
}

export async function getVisitWithDraft(context: ClinicContext, { id }: { id: string }) {
  const visit = await getVisit(context, id);
  const { draft, draftRevision } = await selectDraftState(context, id);
  return { ...visit, draft, draftRevision, visitNumber: await countVisitsUpTo(context, visit) };
}

export async function lockOwnVisit(context: StaffContext, id: string) {
  const visit = requireFound(await lockVisit(context, id));
  if (visit.doctorId !== context.staff.id) throw new DomainError('NOT_OWN_VISIT');
  return visit;
}

export async function startVisit(
  context: StaffContext,
  { ticketId }: ParsedInput<typeof visitApi.start>,
): Promise<Visit> {
  const { patientId, doctorId } = await lockQueuedTicket(context, ticketId);
  if (doctorId !== context.staff.id) throw new DomainError('NOT_OWN_VISIT');
  await updateTicketRow(context, ticketId, { status: 'in_consult' });
  const { id } = await insertVisit(context, { ticketId, patientId, doctorId });
  const visit = requireFound(await findVisit(context, id));
  return { ...visit, prescriptions: [], charges: [], addenda: [] };
}

export async function addAddendum(
  context: StaffContext,
  { id, text }: ParsedInput<typeof visitApi.addAddendum>,
) {
  await lockOwnVisit(context, id);
  return insertAddendum(context, { visitId: id, text, source: 'correction' });
}
