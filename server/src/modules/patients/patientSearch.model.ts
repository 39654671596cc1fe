import type { Page, ParsedInput } from '@loquat/domain/common/endpoint';
import { normalizeSearchTerm } from '@loquat/domain/common/search';
import type { Patient, patientApi } from '@loquat/domain/patients/patient.api';
import { sql } from 'kysely';
import { fetchPage } from '../../db/paging';
import { REPLAN_MARKER } from '../../db/pool';
import { toSubstringPattern } from '../../db/queries';
import type { ClinicContext } from '../../shared/context';
import { buildPatientQuery } from './patient.model';

const PHONE_TERM = /^[+(]*\d[\d().]*$/;
const RECORD_NUMBER_TERM = /^#?(\d{1,9})$/;

/** Stored phones have no brackets, and a landline's area code has no leading zero. */
function toSearchTerm(query: string): string {
  const term = normalizeSearchTerm(query);
  return PHONE_TERM.test(term) ? term.replace(/\D/g, '').replace(/^0+(?=\d{8})/, '') : term;
}

/** Newest patients first, after the one whose record number equals the query. */
export async function searchPatients(
  context: ClinicContext,
  input: ParsedInput<typeof patientApi.list>,
): Promise<Page<Patient>> {
  const term = toSearchTerm(input.q ?? '');
  let query = buildPatientQuery(context).orderBy('recordNumber', 'desc');
  if (!term) return fetchPage(query, input);

  // A common surname is found soonest by reading the newest patients, and a rare name by the index.
  query = query.where(sql<boolean>`${sql.raw(REPLAN_MARKER)} search_grams @> to_query_grams(${term})
    and search_text || ' ' || coalesce(phone, '') like ${toSubstringPattern(term)}`);
  const recordNumber = Number(RECORD_NUMBER_TERM.exec(term)?.[1]);
  if (!recordNumber) return fetchPage(query, input);

  const [page, exact] = await Promise.all([
    fetchPage(query.where('recordNumber', '<>', recordNumber), input),
    input.cursor > 0
      ? []
      : buildPatientQuery(context).where('recordNumber', '=', recordNumber).execute(),
  ]);
  return { ...page, items: [...exact, ...page.items] };
}
