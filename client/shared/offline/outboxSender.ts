import { patientApi } from '@loquat/domain/patients/patient.api';
import { visitApi, type VisitDetail } from '@loquat/domain/visits/visit.api';
import { replaceEqualDeep } from '@tanstack/react-query';
import { callApi } from '../api/callApi';
import { getQueryKey, queryClient } from '../api/queryClient';
import { toRequestFailure } from '../api/RequestFailure';
import { useIsOffline } from './connectivity';
import { putOutboxEntry, removeOutboxEntry, useOutboxStore, type OutboxEntry } from './outboxStore';

const FLUSH_INTERVAL_MS = 1500;

function isReadyToSend(entry: OutboxEntry): boolean {
  return !entry.refusal && !(entry.kind === 'note' && entry.isBeingTyped);
}

/** False once the entry has been edited again, or its author has signed out. */
function isCurrent(entry: OutboxEntry): boolean {
  return useOutboxStore.getState().entries.includes(entry);
}

/** The server recognizes a repeat by `clientNoteId` or the draft's version, however late it comes. */
async function sendEntry(entry: OutboxEntry): Promise<void> {
  if (entry.kind === 'note') {
    await callApi(patientApi.addNote, entry.input);
    await queryClient.invalidateQueries({ queryKey: [patientApi.listNotes.path] });
    return;
  }

  const { id } = entry.input;
  const { userId } = useOutboxStore.getState();
  const ageMs = Math.max(0, Date.now() - entry.queuedAt);
  const { outcome, draft, draftRevision } = await callApi(visitApi.saveDraft, {
    ...entry.input,
    ageMs,
  });
  if (userId !== useOutboxStore.getState().userId) return;
  // Equal parts keep their identity, so that a save re-renders no line while the doctor types.
  const saved = { draftRevision, draft: replaceEqualDeep(entry.input.draft, draft) };
  useOutboxStore.setState(({ savedDrafts }) => ({ savedDrafts: { ...savedDrafts, [id]: saved } }));
  const queryKey = getQueryKey(visitApi.get, { id });
  queryClient.setQueryData<VisitDetail>(queryKey, (visit) => visit && { ...visit, ...saved });
  if (outcome === 'conflict') void queryClient.invalidateQueries({ queryKey });
}

async function sendReadyEntries(): Promise<void> {
  for (const entry of useOutboxStore.getState().entries.filter(isReadyToSend)) {
    if (!isCurrent(entry)) continue;
    try {
      await sendEntry(entry);
      if (isCurrent(entry)) removeOutboxEntry(entry.id);
    } catch (error) {
      const failure = toRequestFailure(error);
      // Stopping keeps the entries in order.
      if (failure.isRetryable) return;
      if (isCurrent(entry)) putOutboxEntry({ ...entry, refusal: failure.text });
    }
  }
}

let runningFlush: Promise<void> | undefined;

export function flushOutbox(): Promise<void> {
  if (useIsOffline.getState()) return Promise.resolve();
  runningFlush ??= sendReadyEntries().finally(() => (runningFlush = undefined));
  return runningFlush;
}

/** Returns a function that stops sending. */
export function startOutboxSender(): () => void {
  const timer = setInterval(() => void flushOutbox(), FLUSH_INTERVAL_MS);
  return () => clearInterval(timer);
}
