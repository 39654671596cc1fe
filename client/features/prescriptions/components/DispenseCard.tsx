import type { PrescriptionDetail } from '@loquat/domain/prescriptions/prescription.api';
import {
  AppText,
  Card,
  Column,
  Divider,
  Notice,
  QueryView,
  Row,
  ScrollArea,
} from '@/components/ui';
import { AllergyBadge } from '@/features/patients/components/AllergyBadge';
import { usePatientFormat } from '@/features/patients/hooks/usePatientFormat';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { usePrescriptionFormat } from '../hooks/usePrescriptionFormat';
import { usePrescriptionStrings } from '../locales';
import { usePrescription } from '../services/prescription.service';
import { DispenseActions } from './DispenseActions';
import { DispenseNotices } from './DispenseNotices';
import { PickList } from './PickList';

function StatusNotices({ prescription }: { prescription: PrescriptionDetail }) {
  const t = usePrescriptionStrings();
  const { formatDay } = useFormat();
  const { formatCancellation } = usePrescriptionFormat();
  const { status, sentBack, dispensedAt } = prescription;
  if (status === 'pending') return <DispenseNotices prescription={prescription} />;
  if (dispensedAt)
    return (
      <Notice
        tone="success"
        icon="check"
        text={joinDetails(t('dispensed'), formatDay(dispensedAt, 'dateTime'))}
      />
    );
  return (
    <Notice
      tone="neutral"
      text={joinDetails(t(sentBack ? 'sentBack' : status), formatCancellation(prescription))}
    />
  );
}

export function DispenseCard({ id, onNext }: { id: string; onNext?: () => void }) {
  const t = usePrescriptionStrings();
  const common = useCommonStrings();
  const formatPatient = usePatientFormat();
  const { formatMoney } = useFormat();
  const { formatSize } = usePrescriptionFormat();
  return (
    <Card flex={1}>
      <QueryView query={usePrescription(id)}>
        {(prescription) => {
          const { patient, diagnosis, doctorName, visitTotal } = prescription;
          return (
            <>
              <Row wrap>
                <Column basis={220}>
                  <AppText variant="heading" role="heading" aria-level={2}>
                    {patient.name}
                  </AppText>
                  <AppText variant="caption">
                    {joinDetails(
                      formatPatient(patient),
                      diagnosis,
                      common('doctorName', { name: doctorName }),
                    )}
                  </AppText>
                </Column>
                <AllergyBadge allergies={patient.allergies} />
              </Row>
              <ScrollArea>
                <StatusNotices prescription={prescription} />
                {prescription.usage ? (
                  <AppText>{joinDetails(formatSize(prescription), prescription.usage)}</AppText>
                ) : null}
                <PickList prescription={prescription} />
              </ScrollArea>
              <Divider />
              <Row wrap justify="flex-end">
                <Column basis={170}>
                  <AppText variant="label">{t('visitTotal')}</AppText>
                  <AppText variant="title">{formatMoney(visitTotal.total)}</AppText>
                  <AppText variant="caption">
                    {t('totalParts', {
                      medicines: formatMoney(visitTotal.prescriptionTotal),
                      services: formatMoney(visitTotal.chargeTotal),
                    })}
                  </AppText>
                </Column>
                <DispenseActions prescription={prescription} onNext={onNext} />
              </Row>
            </>
          );
        }}
      </QueryView>
    </Card>
  );
}
