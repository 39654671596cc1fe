import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import type { PrescriptionStatus } from '@loquat/domain/prescriptions/prescription.schema';
import { sql, type ExpressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { fetchPage, matchesAnyId } from '../../db/queries';
import type { Tables } from '../../db/tables';
import type { ClinicContext } from '../../shared/context';
import { embedPatientSummary } from '../patients/patient.model';
import { sumUsableStock } from '../pharmacy/inventory.model';

/** Decimals are cast to text, because JSON would carry them as floating-point numbers. */
function embedLines(eb: ExpressionBuilder<Tables, 'prescriptions'>) {
  const lineQuery = eb
    .selectFrom('prescriptionLines as line')
    .select((line) => [
      'line.id',
      'line.prescriptionId',
      'line.itemId',
      'line.name',
      'line.strength',
      'line.unit',
      'line.days',
      'line.timesPerDay',
      'line.usage',
      line.cast<string>('line.dose', 'text').as('dose'),
      line.cast<string>('line.qty', 'text').as('qty'),
      line.cast<string>('line.price', 'text').as('price'),
      line.cast<string>('line.amount', 'text').as('amount'),
    ])
    .whereRef('line.prescriptionId', '=', 'prescriptions.id')
    .orderBy('line.position');
  return jsonArrayFrom(lineQuery).as('lines');
}

const PRESCRIPTION_COLUMNS = [
  'prescriptions.id',
  'prescriptions.visitId',
  'prescriptions.type',
  'prescriptions.packets',
  'prescriptions.usage',
  'prescriptions.status',
  'prescriptions.total',
  'prescriptions.createdAt',
  'prescriptions.dispensedAt',
  'prescriptions.cancellation',
  'prescriptions.sentBack',
  'prescriptions.warnings',
] as const;

function buildHeaderQuery({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('prescriptions')
    .innerJoin('visits', 'visits.id', 'prescriptions.visitId')
    .innerJoin('tickets', 'tickets.id', 'visits.ticketId')
    .innerJoin('staff', 'staff.id', 'visits.doctorId')
    .select((eb) => [
      ...PRESCRIPTION_COLUMNS,
      'visits.doctorId',
      'visits.diagnosis',
      'staff.name as doctorName',
      'tickets.number as ticketNumber',
      embedPatientSummary(eb.ref('visits.patientId')),
    ])
    .where('prescriptions.clinicId', '=', clinic.id);
}

function buildRecordQuery(context: ClinicContext) {
  return buildHeaderQuery(context).select(embedLines);
}

function buildListQuery(context: ClinicContext, status?: PrescriptionStatus) {
  let query = buildHeaderQuery(context);
  // A literal gives each status its own plan: few are pending, and nearly all are dispensed.
  if (status) query = query.where('prescriptions.status', '=', sql.lit(status));
  if (status === 'dispensed') query = query.orderBy('prescriptions.dispensedAt', 'desc');
  return query.orderBy('prescriptions.position', status === 'pending' ? 'asc' : 'desc');
}

export function selectPrescriptions(
  context: ClinicContext,
  input: ParsedInput<typeof prescriptionApi.list>,
) {
  let query = buildListQuery(context, input.status).select(embedLines);
  if (input.patientId) query = query.where('visits.patientId', '=', input.patientId);
  return fetchPage(query, input);
}

export function selectDispenseQueue(
  context: ClinicContext,
  input: ParsedInput<typeof prescriptionApi.listQueue>,
) {
  const lines = sql`prescription_lines line where prescription_id = prescriptions.id`;
  const usableQty = sql`(select ${sumUsableStock(context.today)} from batches
    where item_id = line.item_id and has_stock)`;
  const query = buildListQuery(context, input.status).select([
    sql<number>`(select count(*) from ${lines})`.as('lineCount'),
    sql<boolean>`prescriptions.status = 'pending'
      and exists (select from ${lines} group by item_id having sum(qty) > ${usableQty})`.as(
      'short',
    ),
  ]);
  return fetchPage(query, input);
}

export function selectSentBackPrescriptions(context: ClinicContext, doctorId: string) {
  return buildRecordQuery(context)
    .where((eb) => eb.ref('prescriptions.sentBack'))
    .where('visits.doctorId', '=', doctorId)
    .orderBy('prescriptions.position')
    .execute();
}

export function findPrescription(context: ClinicContext, id: string) {
  return buildRecordQuery(context).where('prescriptions.id', '=', id).executeTakeFirst();
}

export function selectVisitPrescriptions(
  { db, clinic }: ClinicContext,
  visitIds: readonly string[],
) {
  return db
    .selectFrom('prescriptions')
    .select(PRESCRIPTION_COLUMNS)
    .select(embedLines)
    .where('prescriptions.clinicId', '=', clinic.id)
    .where(matchesAnyId('prescriptions.visitId', visitIds))
    .orderBy('prescriptions.position')
    .execute();
}
