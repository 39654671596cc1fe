import type { ClinicContext } from '../../shared/context';
import type { DraftState } from './visit.tables';

const NO_DRAFT: DraftState = { draft: null, draftRevision: 0, partChanges: [], editors: [] };

export async function selectDraftState({ db, clinic }: ClinicContext, visitId: string) {
  const state = await db
    .selectFrom('visitDrafts')
    .select(['draft', 'draftRevision', 'partChanges', 'editors'])
    .where('clinicId', '=', clinic.id)
    .where('visitId', '=', visitId)
    .executeTakeFirst();
  return state ?? NO_DRAFT;
}

/** The caller holds the visit's row lock. */
export async function upsertDraftState(
  { db, clinic }: ClinicContext,
  visitId: string,
  state: DraftState,
): Promise<void> {
  const row = {
    ...state,
    draft: JSON.stringify(state.draft),
    partChanges: JSON.stringify(state.partChanges),
    editors: JSON.stringify(state.editors),
  };
  await db
    .insertInto('visitDrafts')
    .values({ ...row, visitId, clinicId: clinic.id })
    .onConflict((conflict) => conflict.column('visitId').doUpdateSet(row))
    .execute();
}
