import { visitApi } from '@loquat/domain/visits/visit.api';
import { getId, ListRow, Money, QueryList, Tile } from '@/components/ui';
import { POLL_INTERVAL_MS, useApiPages } from '@/shared/api/useApiQuery';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useFormat } from '@/shared/i18n/useFormat';
import { useVisitStrings } from '../locales';

/** A patient's finished visits, or today's, without their records. */
export function VisitTotalList({ patientId }: { patientId?: string }) {
  const t = useVisitStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const visits = useApiPages(
    visitApi.listTotals,
    { patientId },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  return (
    <QueryList
      query={visits}
      getKey={getId}
      empty={{ icon: 'clock', text: t('noTotals') }}
      renderRow={(visit) => (
        <ListRow
          leading={!patientId && <Tile label={visit.ticketNumber} />}
          title={patientId ? formatDay(visit.date) : visit.patient.name}
          subtitle={common('doctorName', { name: visit.doctorName })}
        >
          <Money value={visit.total} />
        </ListRow>
      )}
    />
  );
}
