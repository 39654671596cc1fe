import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/ui';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { goBack } from '@/shared/useRouteParam';
import { FinishedConsultation } from '../components/FinishedConsultation';
import { OpenConsultation } from '../components/OpenConsultation';
import { useVisitStrings } from '../locales';
import { useVisit } from '../services/visit.service';

export function ConsultationScreen() {
  const t = useVisitStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { staff } = useStaffSession();
  return (
    <QueryScreen title={t('consultation')} query={useVisit(id)} onBack={() => goBack('/queue')}>
      {(visit) =>
        visit.status === 'open' && visit.doctorId === staff.id ? (
          <OpenConsultation key={id} visit={visit} />
        ) : (
          <FinishedConsultation key={id} visit={visit} />
        )
      }
    </QueryScreen>
  );
}
