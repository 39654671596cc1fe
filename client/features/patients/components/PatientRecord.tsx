import { patientApi, type Patient } from '@loquat/domain/patients/patient.api';
import { Card, ChipGroup, Divider, QueryView, toOptions } from '@/components/ui';
import { FollowUpList } from '@/features/follow-ups/components/FollowUpList';
import { PatientPrescriptions } from '@/features/prescriptions/components/PatientPrescriptions';
import { VisitTimeline } from '@/features/visits/components/VisitTimeline';
import { VisitTotalList } from '@/features/visits/components/VisitTotalList';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useRouteChoice } from '@/shared/useRouteParam';
import { usePatientStrings } from '../locales';
import { PatientHeader } from './PatientHeader';
import { ProfileTab } from './ProfileTab';

const TABS = ['profile', 'visits', 'prescriptions', 'followUps'] as const;

interface PatientRecordProps {
  id: string;
  /** The list's copy, which shows at once and lets a note be written offline. */
  listedPatient?: Patient;
  onDeleted: () => void;
}

export function PatientRecord({ id, listedPatient, onDeleted }: PatientRecordProps) {
  const t = usePatientStrings();
  const { isAllowed } = useStaffSession();
  const { data = listedPatient, error, refetch } = useApiQuery(patientApi.get, { id });
  const tabs = TABS.filter((name) => name !== 'prescriptions' || isAllowed('readPrescriptions'));
  const [tab = 'profile', setTab] = useRouteChoice('tab', tabs);
  const VisitList = isAllowed('readVisits') ? VisitTimeline : VisitTotalList;
  return (
    <Card flex={1}>
      <QueryView query={{ data, error, refetch }}>
        {(patient) => (
          <>
            <PatientHeader patient={patient} onDeleted={onDeleted} />
            <Divider />
            <ChipGroup
              isTabs
              label={patient.name}
              options={toOptions(tabs, t)}
              value={tab}
              onChange={setTab}
            />
            {tab === 'profile' && <ProfileTab patient={patient} />}
            {tab === 'visits' && <VisitList patientId={id} />}
            {tab === 'prescriptions' && <PatientPrescriptions patientId={id} />}
            {tab === 'followUps' && <FollowUpList patient={patient} />}
          </>
        )}
      </QueryView>
    </Card>
  );
}
