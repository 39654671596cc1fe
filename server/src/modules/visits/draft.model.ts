import { compileClinicQuery, type Placeholder } from '../../db/compileOnce';
import type { ClinicContext } from '../../shared/context';
import type { DraftState } from './visit.tables';

const NO_DRAFT: DraftState = { draft: null, draftRevision: 0, partChanges: [], editors: [] };

const selectDraftRow = compileClinicQuery(({ db, clinic }, visitId: Placeholder<string>) =>
  db
    .selectFrom('visitDrafts')
    .select(['draft', 'draftRevision', 'partChanges', 'editors'])
    .where('clinicId', '=', clinic.id)
    .where('visitId', '=', visitId),
);

export async function selectDraftState(context: ClinicContext, visitId: string) {
  return (await selectDraftRow(context, visitId))[0] ?? NO_DRAFT;
}

const upsertDraftRow = compileClinicQuery<
  [visitId: string, draftJson: string, revision: number, changesJson: string, editorsJson: string],
  unknown
>(({ db, clinic }, visitId, draft, draftRevision, partChanges, editors) => {
  const row = { draft, draftRevision, partChanges, editors };
  return db
    .insertInto('visitDrafts')
    .values({ ...row, visitId, clinicId: clinic.id })
    .onConflict((conflict) => conflict.column('visitId').doUpdateSet(row));
});

/** The caller holds the visit's row lock. */
export async function upsertDraftState(
  context: ClinicContext,
  visitId: string,
  { draft, draftRevision, partChanges, editors }: DraftState,
): Promise<void> {
  await upsertDraftRow(
    context,
    visitId,
    JSON.stringify(draft),
    draftRevision,
    JSON.stringify(partChanges),
    JSON.stringify(editors),
  );
}
