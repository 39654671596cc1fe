import type { PageInput } from '@loquat/domain/common/endpoint';
import type { PatientIdentity } from '@loquat/domain/patients/duplicates';
import { expressionBuilder, sql, type Expression, type Insertable, type Updateable } from 'kysely';
import { buildBulkInsert } from '../../db/bulkInsert';
import { fetchPage } from '../../db/paging';
import { buildJsonRow, matchesAnyId } from '../../db/queries';
import type { Tables } from '../../db/tables';
import type { ClinicContext } from '../../shared/context';
import type { PatientTable } from './patient.tables';

const SUMMARY_COLUMNS = [
  'id',
  'recordNumber',
  'name',
  'phone',
  'gender',
  'birthDate',
  'allergies',
] as const;

const PATIENT_COLUMNS = [
  ...SUMMARY_COLUMNS,
  'clinicId',
  'birthDateEstimated',
  'address',
  'insuranceNumber',
  'channelOpenId',
  'version',
  'createdAt',
  'deletedAt',
] as const;

/** A `patient` column for another table's query. `patientId` refers to the outer row. */
export function embedPatientSummary(patientId: Expression<string>) {
  return expressionBuilder<Tables>()
    .selectFrom('patients')
    .select(buildJsonRow('patients', SUMMARY_COLUMNS).as('summary'))
    .where('patients.id', '=', patientId)
    .$asScalar()
    .$notNull()
    .as('patient');
}

function buildUnfilteredQuery({ db, clinic }: ClinicContext) {
  return db.selectFrom('patients').select(PATIENT_COLUMNS).where('clinicId', '=', clinic.id);
}

/** Excludes deleted patients. */
export function buildPatientQuery(context: ClinicContext) {
  return buildUnfilteredQuery(context).where('deletedAt', 'is', null);
}

export function findPatientIncludingDeleted(context: ClinicContext, id: string) {
  return buildUnfilteredQuery(context)
    .select('mergedIntoId')
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findPatientDetail(context: ClinicContext, { id }: { id: string }) {
  return buildPatientQuery(context)
    .select([
      sql<string | null>`(select max(closed_at) from visits
        where patient_id = patients.id)`.as('lastVisitAt'),
      sql<string | null>`(select min(start) from appointments
        where patient_id = patients.id and status in ('requested', 'confirmed')
          and "end" > ${context.now})`.as('nextAppointmentAt'),
      sql<string | null>`(select min(due) from follow_ups
        where patient_id = patients.id and status = 'due')`.as('nextFollowUpDue'),
    ])
    .where('id', '=', id)
    .executeTakeFirst();
}

export function selectAllPatients(context: ClinicContext) {
  return buildPatientQuery(context).orderBy('recordNumber').execute();
}

export function selectDeletedPatients(context: ClinicContext, page: PageInput) {
  const query = buildUnfilteredQuery(context)
    .where('deletedAt', 'is not', null)
    .where('mergedIntoId', 'is', null)
    .orderBy('deletedAt', 'desc')
    .orderBy('id');
  return fetchPage(query, page);
}

/** Returns the patients who share a phone or a birth date with any of `identities`. */
export function selectMatchCandidates(context: ClinicContext, identities: PatientIdentity[]) {
  const phones = identities.flatMap(({ phone }) => phone ?? []);
  const birthDates = identities.flatMap(({ birthDate }) => birthDate ?? []);
  return buildPatientQuery(context)
    .where(
      sql<boolean>`(phone = any(${phones}::text[]) or birth_date = any(${birthDates}::date[]))`,
    )
    .orderBy('recordNumber')
    .execute();
}

/** Blocks deletion and merging while the transaction adds a row that refers to the patient. */
export function lockPatientForShare(context: ClinicContext, id: string) {
  return buildPatientQuery(context).where('id', '=', id).forShare().executeTakeFirst();
}

export function lockPatients(context: ClinicContext, ids: readonly string[]) {
  return buildPatientQuery(context)
    .where(matchesAnyId('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function insertPatients(
  { db, clinic, now }: ClinicContext,
  patients: Omit<Insertable<PatientTable>, 'clinicId' | 'createdAt'>[],
) {
  const rows = patients.map((patient) => ({ createdAt: now, ...patient, clinicId: clinic.id }));
  return buildBulkInsert(db, 'patients', rows).returning(PATIENT_COLUMNS).execute();
}

export function updatePatientRow(
  { db, clinic }: ClinicContext,
  id: string,
  changes: Updateable<PatientTable>,
) {
  return db
    .updateTable('patients')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .returning(PATIENT_COLUMNS)
    .executeTakeFirstOrThrow();
}
