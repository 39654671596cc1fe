import { calculateAmount } from '@loquat/domain/common/decimal';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Charge, Visit, visitApi } from '@loquat/domain/visits/visit.api';
import type { StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { completeFollowUpsAtVisit } from '../follow-ups/followUp.service';
import { createPrescriptions } from '../prescriptions/prescribing.service';
import { updateTicketRow } from '../queue/ticket.model';
import { selectServices } from '../storefront/storefrontService.model';
import { selectAddenda } from './addendum.model';
import { insertCharges } from './charge.model';
import { closeDraft } from './draft.service';
import { updateVisitRow } from './visit.model';
import { lockOwnVisit } from './visit.service';

type FinishInput = ParsedInput<typeof visitApi.finish>;

async function createCharges(context: StaffContext, input: FinishInput): Promise<Charge[]> {
  if (input.charges.length === 0) return [];
  const services = await selectServices(context);
  const charges = input.charges.map(({ serviceId, qty }) => {
    const { title, price } = requireFound(services.find(({ id }) => id === serviceId));
    return { serviceId, title, price, qty, amount: calculateAmount(qty, price) };
  });
  await insertCharges(context, input.id, charges);
  return charges;
}

export async function finishVisit(context: StaffContext, input: FinishInput): Promise<Visit> {
  const { id, complaint, diagnosis, notes, fields, vitals, confirmedWarnings } = input;
  const visit = await lockOwnVisit(context, id);
  if (visit.status === 'closed') throw new DomainError('VISIT_CLOSED');
  const { shownAllergies = visit.patient.allergies } = input;
  if (shownAllergies !== visit.patient.allergies) throw new DomainError('ALLERGIES_CHANGED');

  const inputs = input.prescriptions.map((prescription, index) => ({
    ...prescription,
    fieldPrefix: `prescriptions.${index}.`,
  }));
  const prescriptions = await createPrescriptions(context, { visit, inputs, confirmedWarnings });
  const charges = await createCharges(context, input);
  await closeDraft(context, input);
  await completeFollowUpsAtVisit(context, visit.patientId, input.completedFollowUpIds);

  const closedAt = context.now.toISOString();
  const changes = { complaint, diagnosis, notes, closedAt, status: 'closed' } as const;
  await updateVisitRow(context, id, {
    ...changes,
    fields: JSON.stringify(fields),
    vitals: JSON.stringify(vitals),
  });
  await updateTicketRow(context, visit.ticketId, { status: 'done' });

  const addenda = await selectAddenda(context, [id]);
  return { ...visit, ...changes, fields, vitals, prescriptions, charges, addenda };
}
