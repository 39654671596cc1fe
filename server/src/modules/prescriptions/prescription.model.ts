import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import type { ExpressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { fetchPage, matchesAnyId } from '../../db/queries';
import type { Tables } from '../../db/tables';
import type { ClinicContext } from '../../shared/context';
import { embedPatientSummary } from '../patients/patient.model';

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

function buildPrescriptionQuery({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('prescriptions')
    .select([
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
    ])
    .select(embedLines)
    .where('prescriptions.clinicId', '=', clinic.id);
}

function buildRecordQuery(context: ClinicContext) {
  return buildPrescriptionQuery(context)
    .innerJoin('visits', 'visits.id', 'prescriptions.visitId')
    .innerJoin('tickets', 'tickets.id', 'visits.ticketId')
    .innerJoin('staff', 'staff.id', 'visits.doctorId')
    .select((eb) => [
      'visits.doctorId',
      'visits.diagnosis',
      'staff.name as doctorName',
      'tickets.number as ticketNumber',
      embedPatientSummary(eb.ref('visits.patientId')),
    ]);
}

export function selectPrescriptions(
  context: ClinicContext,
  input: ParsedInput<typeof prescriptionApi.list>,
) {
  let query = buildRecordQuery(context);
  if (input.status === 'dispensed') query = query.orderBy('prescriptions.dispensedAt', 'desc');
  query = query.orderBy('prescriptions.position', input.status === 'pending' ? 'asc' : 'desc');
  if (input.status) query = query.where('prescriptions.status', '=', input.status);
  if (input.patientId) query = query.where('visits.patientId', '=', input.patientId);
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

export function selectVisitPrescriptions(context: ClinicContext, visitIds: readonly string[]) {
  return buildPrescriptionQuery(context)
    .where(matchesAnyId('prescriptions.visitId', visitIds))
    .orderBy('prescriptions.position')
    .execute();
}
