import type { HistoryEntry } from '@loquat/domain/history/history.api';

export interface HistoryTables {
  /** Written only by the `record_history` trigger. */
  history: Omit<HistoryEntry, 'actorName' | 'subjectName'> & {
    clinicId: string;
    actorId: string | null;
    /** A patient's or a staff member's id at the time of the change. */
    subjectId: string | null;
  };
}
