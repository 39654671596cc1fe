import type { PageInput } from '@loquat/domain/common/endpoint';
import { fetchPage } from '../../db/paging';
import type { ClinicContext, StaffContext } from '../../shared/context';

function buildNoteQuery({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('patientNotes as note')
    .innerJoin('staff', 'staff.id', 'note.staffId')
    .select(['note.id', 'patientId', 'text', 'createdAt', 'staff.name as authorName'])
    .where('note.clinicId', '=', clinic.id);
}

export function selectNotes(context: ClinicContext, patientId: string, page: PageInput) {
  const query = buildNoteQuery(context)
    .where('patientId', '=', patientId)
    .orderBy('createdAt', 'desc')
    .orderBy('note.position', 'desc');
  return fetchPage(query, page);
}

/** Returns the existing note if the author has already sent `clientNoteId`. */
export async function insertNoteOnce(
  context: StaffContext,
  note: { patientId: string; clientNoteId: string; text: string; createdAt: string },
) {
  const { db, clinic, staff } = context;
  await db
    .insertInto('patientNotes')
    .values({ ...note, clinicId: clinic.id, staffId: staff.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return buildNoteQuery(context)
    .where('staffId', '=', staff.id)
    .where('clientNoteId', '=', note.clientNoteId)
    .executeTakeFirstOrThrow();
}
