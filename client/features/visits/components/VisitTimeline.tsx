import { Badge, ExpandableRow, getId, QueryList } from '@/components/ui';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useVisitStrings } from '../locales';
import { usePatientVisits } from '../services/visit.service';
import { VisitRecord } from './VisitRecord';
import { VitalsChart } from './VitalsChart';

export function VisitTimeline({ patientId }: { patientId: string }) {
  const t = useVisitStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const visits = usePatientVisits(patientId);
  return (
    <QueryList
      query={visits}
      getKey={getId}
      header={<VitalsChart visits={visits.data?.items ?? []} />}
      empty={{ icon: 'clock', text: t('noVisits') }}
      renderRow={(visit) => (
        <ExpandableRow
          title={joinDetails(formatDay(visit.date), visit.diagnosis)}
          subtitle={joinDetails(common('doctorName', { name: visit.doctorName }), visit.complaint)}
          badge={visit.status === 'open' && <Badge tone="info" label={t('open')} />}
        >
          <VisitRecord visit={visit} />
        </ExpandableRow>
      )}
    />
  );
}
