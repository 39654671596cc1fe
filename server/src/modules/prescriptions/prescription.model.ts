import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import type { PrescriptionStatus } from '@loquat/domain/prescriptions/prescription.schema';
import { sql, type ExpressionBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { compileClinicQuery, type Placeholder, type QueryContext } from '../../db/compileOnce';
import { fetchPage } from '../../db/paging';
import { matchesAnyId } from '../../db/queries';
import type { Tables } from '../../db/tables';
import type { ClinicContext } from '../../shared/context';
import { embedPatientSummary } from '../patients/patient.model';
import { buildPendingDemandQuery, isUsableOn } from '../pharmacy/inventory.model';

/** Decimals are cast to text, because JSON would carry them as floating-point numbers. */
function embedLines(eb: ExpressionBuilder<Tables, 'prescriptions'>) {
  return eb
    .selectFrom('prescriptionLines as line')
    .select((line) => {
      const lineObject = jsonBuildObject({
        id: line.ref('line.id'),
        prescriptionId: line.ref('line.prescriptionId'),
        itemId: line.ref('line.itemId'),
        name: line.ref('line.name'),
        strength: line.ref('line.strength'),
        unit: line.ref('line.unit'),
        days: line.ref('line.days'),
        timesPerDay: line.ref('line.timesPerDay'),
        usage: line.ref('line.usage'),
        dose: line.cast<string>('line.dose', 'text'),
        qty: line.cast<string>('line.qty', 'text'),
        price: line.cast<string>('line.price', 'text'),
        amount: line.cast<string>('line.amount', 'text'),
      });
      return line.fn.jsonAgg(lineObject).orderBy('line.position').as('lines');
    })
    .whereRef('line.prescriptionId', '=', 'prescriptions.id')
    .$asScalar()
    .$notNull()
    .as('lines');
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

function buildHeaderQuery({ db, clinic }: QueryContext) {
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

function buildRecordQuery(context: QueryContext) {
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
  const query = buildListQuery(context, input.status).select(
    sql<number>`(select count(*) from prescription_lines
      where prescription_id = prescriptions.id)`.as('lineCount'),
  );
  return fetchPage(query, input);
}

/** The pending prescriptions that usable stock cannot fill, once for each short item. */
export const selectShortPrescriptions = compileClinicQuery((context) => {
  const { db, today } = context;
  const usableBatches = sql`batches where item_id = demand.item_id and ${isUsableOn(today)}`;
  const demands = buildPendingDemandQuery(context)
    .select('prescriptionId')
    .groupBy('prescriptionId');
  // One batch covers most demands, which then need no sum.
  const isShort = sql<boolean>`case
    when exists (select from ${usableBatches} and qty_on_hand >= qty) then false
    else qty > (select coalesce(sum(qty_on_hand), 0) from ${usableBatches}) end`;
  return db.selectFrom(demands.as('demand')).select('prescriptionId as id').where(isShort);
});

export function selectSentBackPrescriptions(context: ClinicContext, doctorId: string) {
  return buildRecordQuery(context)
    .where((eb) => eb.ref('prescriptions.sentBack'))
    .where('visits.doctorId', '=', doctorId)
    .orderBy('prescriptions.position')
    .execute();
}

const selectPrescriptionById = compileClinicQuery((context, id: Placeholder<string>) =>
  buildRecordQuery(context).where('prescriptions.id', '=', id),
);

export async function findPrescription(context: ClinicContext, id: string) {
  return (await selectPrescriptionById(context, id))[0];
}

export const selectVisitPrescriptions = compileClinicQuery(
  ({ db, clinic }, visitIds: Placeholder<readonly string[]>) =>
    db
      .selectFrom('prescriptions')
      .select(PRESCRIPTION_COLUMNS)
      .select(embedLines)
      .where('prescriptions.clinicId', '=', clinic.id)
      .where(matchesAnyId('prescriptions.visitId', visitIds))
      .orderBy('prescriptions.position'),
);
