import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { normalizeSearchTerm } from '@loquat/domain/common/search';
import type { patientApi } from '@loquat/domain/patients/patient.api';
import { expressionBuilder, type Expression, type Insertable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { fetchPage, toSubstringPattern } from '../../db/queries';
import type { Tables } from '../../db/tables';
import type { ClinicContext } from '../../shared/context';
import type { PatientTable } from './patient.tables';

const SUMMARY_COLUMNS = [
  'patients.id',
  'patients.recordNumber',
  'patients.name',
  'patients.phone',
  'patients.gender',
  'patients.birthDate',
  'patients.allergies',
] as const;

const PATIENT_COLUMNS = [
  ...SUMMARY_COLUMNS,
  'patients.clinicId',
  'patients.channelOpenId',
  'patients.createdAt',
  'patients.deletedAt',
] as const;

/** A `patient` column for another table's query. `patientId` refers to the outer row. */
export function embedPatientSummary(patientId: Expression<string>) {
  const summaryQuery = expressionBuilder<Tables>()
    .selectFrom('patients')
    .select(SUMMARY_COLUMNS)
    .where('patients.id', '=', patientId);
  return jsonObjectFrom(summaryQuery).$notNull().as('patient');
}

function buildPatientQuery({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('patients')
    .select(PATIENT_COLUMNS)
    .where('clinicId', '=', clinic.id)
    .where('deletedAt', 'is', null);
}

export function findPatient(context: ClinicContext, id: string) {
  return buildPatientQuery(context).where('id', '=', id).executeTakeFirst();
}

/** Blocks deletion and merging of the patient while the transaction adds a row that refers to it. */
export function lockPatientForShare(context: ClinicContext, id: string) {
  return buildPatientQuery(context).where('id', '=', id).forShare().executeTakeFirst();
}

export function searchPatients(context: ClinicContext, input: ParsedInput<typeof patientApi.list>) {
  const term = normalizeSearchTerm(input.q ?? '');
  let query = buildPatientQuery(context).orderBy('recordNumber', 'desc');
  if (term) {
    query = query.where((eb) =>
      eb.or([
        eb('searchText', 'like', toSubstringPattern(term)),
        eb('phone', 'like', toSubstringPattern(term)),
        eb(eb.cast<string>('recordNumber', 'text'), '=', term),
      ]),
    );
  }
  return fetchPage(query, input);
}

export function insertPatient(
  { db, clinic, now }: ClinicContext,
  patient: Omit<Insertable<PatientTable>, 'clinicId' | 'createdAt'>,
) {
  return db
    .insertInto('patients')
    .values({ ...patient, clinicId: clinic.id, createdAt: now })
    .returning(PATIENT_COLUMNS)
    .executeTakeFirstOrThrow();
}
