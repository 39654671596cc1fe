import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { LocalizedText } from '@loquat/domain/common/language';
import type { patientApi } from '@loquat/domain/patients/patient.api';
import type { SavedDraft, visitApi } from '@loquat/domain/visits/visit.api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useLanguage } from '../i18n/i18n';
import { showToast } from '../toast';

/** A stored format: every later release must still read `v1` entries. */
export type OutboxEntry = {
  id: string;
  patientName: string;
  queuedAt: number;
  /** Why the server refused the entry. It is not sent again until the author retries. */
  refusal?: LocalizedText;
} & (
  | { kind: 'note'; input: ParsedInput<typeof patientApi.addNote>; isBeingTyped?: boolean }
  | { kind: 'draft'; input: Omit<ParsedInput<typeof visitApi.saveDraft>, 'ageMs'> }
);

interface OutboxState {
  userId: string | null;
  /** Oldest first. */
  entries: OutboxEntry[];
  /** The server's latest answer per visit id, which can be newer than a cached visit. */
  savedDrafts: Record<string, SavedDraft>;
}

const EMPTY_OUTBOX: OutboxState = { userId: null, entries: [], savedDrafts: {} };
const STORAGE_FAILURE_TEXT = {
  en: 'This device could not store your text. Keep the app open until it is sent.',
  zh: '本机无法保存内容，请在发送完成前保持应用打开。',
};

export const useOutboxStore = create<OutboxState>(() => EMPTY_OUTBOX);

/** Each entry has its own key, so that two browser tabs cannot overwrite each other's entries. */
function getKeyPrefix(userId: string | null): string {
  return `loquat:outbox:v1:${userId}:`;
}

export async function loadOutbox(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(getKeyPrefix(userId)),
  );
  const values = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  const entries = values
    .flatMap((value) => (value ? (JSON.parse(value) as OutboxEntry) : []))
    .sort((left, right) => left.queuedAt - right.queuedAt);
  useOutboxStore.setState({ ...EMPTY_OUTBOX, userId, entries });
}

export function unloadOutbox(): void {
  useOutboxStore.setState(EMPTY_OUTBOX);
}

/** Adds `entry`, or replaces the entry with its id, and stores it on the device. */
export function putOutboxEntry(entry: OutboxEntry): void {
  const { userId, entries } = useOutboxStore.getState();
  const exists = entries.some(({ id }) => id === entry.id);
  useOutboxStore.setState({
    entries: exists
      ? entries.map((other) => (other.id === entry.id ? entry : other))
      : [...entries, entry],
  });
  AsyncStorage.setItem(getKeyPrefix(userId) + entry.id, JSON.stringify(entry)).catch(() =>
    showToast(STORAGE_FAILURE_TEXT[useLanguage.getState()]),
  );
}

export function removeOutboxEntry(entryId: string): void {
  const { userId, entries } = useOutboxStore.getState();
  useOutboxStore.setState({ entries: entries.filter(({ id }) => id !== entryId) });
  void AsyncStorage.removeItem(getKeyPrefix(userId) + entryId);
}
