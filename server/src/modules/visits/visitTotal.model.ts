import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { visitApi } from '@loquat/domain/visits/visit.api';
import { sql } from 'kysely';
import { fetchPage } from '../../db/paging';
import type { ClinicContext } from '../../shared/context';
import { buildVisitHeaderQuery } from './visit.model';

const PRESCRIPTION_TOTAL = sql<string>`(select coalesce(sum(total), 0.00) from prescriptions
  where visit_id = visits.id and prescriptions.status <> 'cancelled')`;
const CHARGE_TOTAL = sql<string>`(select coalesce(sum(amount), 0.00) from visit_charges
  where visit_id = visits.id)`;
const TOTAL = sql<string>`${PRESCRIPTION_TOTAL} + ${CHARGE_TOTAL}`.as('total');

export function selectVisitTotal({ db, clinic }: ClinicContext, visitId: string) {
  return db
    .selectFrom('visits')
    .select([PRESCRIPTION_TOTAL.as('prescriptionTotal'), CHARGE_TOTAL.as('chargeTotal'), TOTAL])
    .where('clinicId', '=', clinic.id)
    .where('id', '=', visitId)
    .executeTakeFirstOrThrow();
}

export function selectVisitTotals(
  context: ClinicContext,
  input: ParsedInput<typeof visitApi.listTotals>,
) {
  const query = buildVisitHeaderQuery(context).select(TOTAL).where('visits.status', '=', 'closed');
  if (input.patientId)
    return fetchPage(query.where('visits.patientId', '=', input.patientId), input);
  const todayQuery = query
    .where('tickets.clinicId', '=', context.clinic.id)
    .where('tickets.date', '=', context.today);
  return fetchPage(todayQuery, input);
}
