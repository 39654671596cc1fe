import type { EndpointOutput, ParsedInput } from '@loquat/domain/common/endpoint';
import { describeDisplacedContent, type DraftVersion } from '@loquat/domain/visits/draft';
import { toRecordTexts } from '@loquat/domain/visits/record';
import type { visitApi } from '@loquat/domain/visits/visit.api';
import type { StaffContext } from '../../shared/context';
import { insertAddendum } from './addendum.model';
import { selectDraftState, upsertDraftState } from './draft.model';
import { getVisit, lockOwnVisit } from './visit.service';
import type { DraftState } from './visit.tables';

/** True when another editor has saved a draft that this editor has not seen. */
function hasUnseenChanges(state: DraftState, version?: DraftVersion): boolean {
  return state.lastEditorId !== version?.editorId && state.draftRevision !== version?.baseRevision;
}

function recordSequence({ editors }: DraftState, version?: DraftVersion): DraftState['editors'] {
  if (!version) return editors;
  const { editorId, sequence } = version;
  return [...editors.filter((editor) => editor.editorId !== editorId), { editorId, sequence }];
}

async function keepAsAddendum(context: StaffContext, visitId: string, text: string) {
  if (text) await insertAddendum(context, { visitId, text, source: 'draft' });
}

export async function saveDraft(
  context: StaffContext,
  { id, version, draft, language }: ParsedInput<typeof visitApi.saveDraft>,
): Promise<EndpointOutput<typeof visitApi.saveDraft>> {
  const { status } = await lockOwnVisit(context, id);
  const state = await selectDraftState(context, id);
  const current = { draft: state.draft, draftRevision: state.draftRevision };

  const editor = state.editors.find(({ editorId }) => editorId === version.editorId);
  if (editor && version.sequence <= editor.sequence) return { ...current, outcome: 'superseded' };

  const editors = recordSequence(state, version);
  if (status === 'closed' || hasUnseenChanges(state, version)) {
    const visit = await getVisit(context, id);
    const kept = state.draft ?? { ...visit, texts: toRecordTexts(visit) };
    await keepAsAddendum(context, id, describeDisplacedContent(draft, kept, language));
    await upsertDraftState(context, id, { ...state, editors });
    return { ...current, outcome: 'conflict' };
  }

  const saved = { draft, draftRevision: state.draftRevision + 1 };
  await upsertDraftState(context, id, { ...saved, editors, lastEditorId: version.editorId });
  return { ...saved, outcome: 'saved' };
}

/** Finish supersedes its own editor's drafts. Another editor's unseen draft becomes an addendum. */
export async function closeDraft(
  context: StaffContext,
  input: ParsedInput<typeof visitApi.finish>,
) {
  const { id, draftVersion, language } = input;
  const state = await selectDraftState(context, id);
  if (state.draft && hasUnseenChanges(state, draftVersion)) {
    const kept = { ...input, texts: toRecordTexts(input) };
    await keepAsAddendum(context, id, describeDisplacedContent(state.draft, kept, language));
  }
  if (state.draft || draftVersion) {
    const editors = recordSequence(state, draftVersion);
    await upsertDraftState(context, id, { ...state, draft: null, editors });
  }
}
