import { EMPTY_DRAFT, type DraftVersion, type VisitDraft } from '@loquat/domain/visits/draft';
import { listChangedParts } from '@loquat/domain/visits/draftMerge';
import type { SavedDraft, VisitDetail } from '@loquat/domain/visits/visit.api';
import { randomUUID } from 'expo-crypto';
import { useLanguage } from '@/shared/i18n/i18n';
import { putOutboxEntry, useOutboxStore } from '@/shared/offline/outboxStore';

type OutboxState = ReturnType<typeof useOutboxStore.getState>;

/** The last version that this run of the app produced, by visit id. */
const lastVersions = new Map<string, DraftVersion>();

function findUnsentDraft({ entries }: OutboxState, visitId: string) {
  return entries.filter((entry) => entry.kind === 'draft').find(({ id }) => id === visitId);
}

/** A visit that was fetched before the latest save holds an older draft. */
function getSavedDraft({ savedDrafts }: OutboxState, visit: VisitDetail): SavedDraft {
  const acknowledged = savedDrafts[visit.id];
  return acknowledged && acknowledged.draftRevision > visit.draftRevision ? acknowledged : visit;
}

function getCurrentDraft(state: OutboxState, visit: VisitDetail): VisitDraft {
  return (
    findUnsentDraft(state, visit.id)?.input.draft ??
    getSavedDraft(state, visit).draft ??
    EMPTY_DRAFT
  );
}

/** The version of what is on screen. It stays the same until the next edit, as a retry needs. */
export function getDraftVersion(visit: VisitDetail): DraftVersion {
  const state = useOutboxStore.getState();
  const { draftRevision } = getSavedDraft(state, visit);
  const lastVersion = lastVersions.get(visit.id) ?? { editorId: randomUUID(), sequence: 0 };
  const version = findUnsentDraft(state, visit.id)?.input.version ?? {
    ...lastVersion,
    baseRevision: draftRevision,
  };
  lastVersions.set(visit.id, version);
  return version;
}

/** Stores the edited draft on the device. The outbox sends it. */
export function editDraft(
  visit: VisitDetail,
  getChanges: (draft: VisitDraft) => Partial<VisitDraft>,
): void {
  const previousDraft = getDraft(visit);
  const draft = { ...previousDraft, ...getChanges(previousDraft) };
  const unsentParts =
    findUnsentDraft(useOutboxStore.getState(), visit.id)?.input.changedParts ?? [];
  const changedParts = [...new Set([...unsentParts, ...listChangedParts(previousDraft, draft)])];
  const previousVersion = getDraftVersion(visit);
  const version = { ...previousVersion, sequence: previousVersion.sequence + 1 };
  lastVersions.set(visit.id, version);
  putOutboxEntry({
    id: visit.id,
    kind: 'draft',
    patientName: visit.patient.name,
    queuedAt: Date.now(),
    input: {
      id: visit.id,
      language: useLanguage.getState(),
      version,
      draft,
      changedParts,
    },
  });
}

export function getDraft(visit: VisitDetail): VisitDraft {
  return getCurrentDraft(useOutboxStore.getState(), visit);
}

/** Subscribes to one part, so that typing in it re-renders no other. */
export function useDraftPart<Part extends keyof VisitDraft>(visit: VisitDetail, part: Part) {
  return useOutboxStore((state) => getCurrentDraft(state, visit)[part]);
}

export function useHasUnsentDraft(visitId: string): boolean {
  return useOutboxStore((state) => findUnsentDraft(state, visitId) !== undefined);
}
