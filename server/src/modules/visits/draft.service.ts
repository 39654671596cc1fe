import type { EndpointOutput, ParsedInput } from '@loquat/domain/common/endpoint';
import { EMPTY_DRAFT, type DraftVersion } from '@loquat/domain/visits/draft';
import { copyDraftParts, describeDisplacedContent } from '@loquat/domain/visits/draftMerge';
import { toRecordTexts } from '@loquat/domain/visits/record';
import type { visitApi } from '@loquat/domain/visits/visit.api';
import { awaitPipelined } from '../../db/transaction';
import type { StaffContext } from '../../shared/context';
import { insertAddendum } from './addendum.model';
import { selectDraftState, upsertDraftState } from './draft.model';
import { getVisit, lockOwnVisit } from './visit.service';
import type { DraftState } from './visit.tables';

type DraftInput = ParsedInput<typeof visitApi.saveDraft>;

/** The parts that another editor has changed, and that this editor has not seen. */
function listUnseenChanges({ partChanges }: DraftState, version?: DraftVersion) {
  return partChanges.filter(
    ({ editorId, revision }) =>
      editorId !== version?.editorId && revision > (version?.baseRevision ?? 0),
  );
}

function recordSequence({ editors }: DraftState, version?: DraftVersion): DraftState['editors'] {
  if (!version) return editors;
  const { editorId, sequence } = version;
  return [...editors.filter((editor) => editor.editorId !== editorId), { editorId, sequence }];
}

export async function keepAsAddendum(context: StaffContext, visitId: string, text: string) {
  return text ? insertAddendum(context, { visitId, text, source: 'draft' }) : undefined;
}

/** Where two editors changed one part, the later edit wins and the other one is displaced. */
function mergeDraft(state: DraftState, input: DraftInput, now: Date) {
  const { version, changedParts } = input;
  const editedAt = now.getTime() - input.ageMs;
  const conflicts = listUnseenChanges(state, version).filter(({ part }) =>
    changedParts.includes(part),
  );
  const rejectedParts = conflicts
    .filter((other) => other.editedAt > editedAt)
    .map(({ part }) => part);
  const acceptedParts = [...new Set(changedParts)].filter((part) => !rejectedParts.includes(part));

  const storedDraft = state.draft ?? EMPTY_DRAFT;
  const draft = copyDraftParts(storedDraft, input.draft, acceptedParts);
  const contested = copyDraftParts(
    EMPTY_DRAFT,
    storedDraft,
    conflicts.map(({ part }) => part),
  );
  const displaced = copyDraftParts(contested, input.draft, rejectedParts);

  const revision = state.draftRevision + 1;
  const partChanges = [
    ...state.partChanges.filter(({ part }) => !acceptedParts.includes(part)),
    ...acceptedParts.map((part) => ({ part, revision, editedAt, editorId: version.editorId })),
  ];
  return { displaced, merged: { draft, draftRevision: revision, partChanges } };
}

export async function saveDraft(
  context: StaffContext,
  input: DraftInput,
): Promise<EndpointOutput<typeof visitApi.saveDraft>> {
  const { id, version, language } = input;
  const [{ status }, state] = await awaitPipelined([
    lockOwnVisit(context, id),
    selectDraftState(context, id),
  ]);
  const current = { draft: state.draft, draftRevision: state.draftRevision };

  const editor = state.editors.find(({ editorId }) => editorId === version.editorId);
  if (editor && version.sequence <= editor.sequence) return { ...current, outcome: 'superseded' };

  const editors = recordSequence(state, version);
  if (status === 'closed') {
    const visit = await getVisit(context, id);
    const lateEdits = copyDraftParts(EMPTY_DRAFT, input.draft, input.changedParts);
    const kept = { ...visit, texts: toRecordTexts(visit) };
    await keepAsAddendum(context, id, describeDisplacedContent(lateEdits, kept, language));
    await upsertDraftState(context, id, { ...state, editors });
    return { ...current, outcome: 'conflict' };
  }

  const { merged, displaced } = mergeDraft(state, input, context.now);
  const displacedText = describeDisplacedContent(displaced, merged.draft, language);
  await keepAsAddendum(context, id, displacedText);
  await upsertDraftState(context, id, { ...merged, editors });
  const { draft, draftRevision } = merged;
  return { draft, draftRevision, outcome: displacedText ? 'conflict' : 'saved' };
}

/** Finish supersedes its own editor's drafts. Another editor's unseen changes become an addendum. */
export async function closeDraft(
  context: StaffContext,
  input: ParsedInput<typeof visitApi.finish>,
  state: DraftState,
) {
  const { id, draftVersion, language } = input;
  if (!state.draft && !draftVersion) return undefined;

  const unseenParts = listUnseenChanges(state, draftVersion).map(({ part }) => part);
  const unseen = copyDraftParts(EMPTY_DRAFT, state.draft ?? EMPTY_DRAFT, unseenParts);
  const kept = { ...input, texts: toRecordTexts(input) };
  const editors = recordSequence(state, draftVersion);
  const [addendum] = await awaitPipelined([
    keepAsAddendum(context, id, describeDisplacedContent(unseen, kept, language)),
    upsertDraftState(context, id, { ...state, draft: null, partChanges: [], editors }),
  ]);
  return addendum;
}
