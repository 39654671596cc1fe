import { calculateAmount } from '@loquat/domain/common/decimal';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Charge, Visit, visitApi } from '@loquat/domain/visits/visit.api';
import { awaitPipelined } from '../../db/transaction';
import type { StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { completeFollowUpsAtVisit } from '../follow-ups/followUp.service';
import { createPrescriptions } from '../prescriptions/prescribing.service';
import { selectServices } from '../storefront/storefrontService.model';
import { selectAddenda } from './addendum.model';
import { insertCharges } from './charge.model';
import { selectDraftState } from './draft.model';
import { closeDraft } from './draft.service';
import { closeVisit } from './visit.model';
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
  const [visit, draftState, earlierAddenda] = await awaitPipelined([
    lockOwnVisit(context, id),
    selectDraftState(context, id),
    selectAddenda(context, [id]),
  ]);
  if (visit.status === 'closed') throw new DomainError('VISIT_CLOSED');
  const { shownAllergies = visit.patient.allergies } = input;
  if (shownAllergies !== visit.patient.allergies) throw new DomainError('ALLERGIES_CHANGED');

  const inputs = input.prescriptions.map((prescription, index) => ({
    ...prescription,
    fieldPrefix: `prescriptions.${index}.`,
  }));
  await completeFollowUpsAtVisit(context, visit.patientId, input.completedFollowUpIds);

  const [prescriptions, charges, addendum] = await awaitPipelined([
    createPrescriptions(context, { visit, inputs, confirmedWarnings }),
    createCharges(context, input),
    closeDraft(context, input, draftState),
    closeVisit(context, input),
  ]);
  const addenda = addendum ? [...earlierAddenda, addendum] : earlierAddenda;
  const record = { complaint, diagnosis, notes, fields, vitals };
  const closedAt = context.now.toISOString();
  return { prescriptions, charges, addenda, ...visit, ...record, status: 'closed', closedAt };
}
