import { patientApi } from '@loquat/domain/patients/patient.api';
import { Notice } from '@/components/ui';
import { SLOW_POLL_INTERVAL_MS, useApiQuery } from '@/shared/api/useApiQuery';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';

const SHOWN_NOTE_COUNT = 2;

/** What the team last noted about the patient. */
export function RecentNotes({ patientId }: { patientId: string }) {
  const { formatDay } = useFormat();
  const notes = useApiQuery(
    patientApi.listNotes,
    { id: patientId, limit: SHOWN_NOTE_COUNT },
    { refetchInterval: SLOW_POLL_INTERVAL_MS },
  );
  return notes.data?.items.map(({ id, text, authorName, createdAt }) => (
    <Notice
      key={id}
      tone="info"
      icon="message-square"
      text={`${text}\n${joinDetails(authorName, formatDay(createdAt))}`}
    />
  ));
}
