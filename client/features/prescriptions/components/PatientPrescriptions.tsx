import { toDay } from '@loquat/domain/common/days';
import { getCourseEnd } from '@loquat/domain/prescriptions/course';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { Button, ExpandableRow, getId, QueryList, QueryView, Row } from '@/components/ui';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { usePrescriptionFormat } from '../hooks/usePrescriptionFormat';
import { usePrescriptionStrings } from '../locales';
import {
  usePrescription,
  usePrescriptions,
  usePrintAction,
} from '../services/prescription.service';
import { PickList } from './PickList';
import { PrescriptionStatusBadge } from './PrescriptionStatusBadge';

function PrescriptionBody({ id }: { id: string }) {
  const common = useCommonStrings();
  const printAction = usePrintAction(prescriptionApi.print, id, common('print'));
  return (
    <>
      <QueryView query={usePrescription(id)}>
        {(prescription) => <PickList prescription={prescription} />}
      </QueryView>
      <Row>
        <Button {...printAction} />
      </Row>
    </>
  );
}

export function PatientPrescriptions({ patientId }: { patientId: string }) {
  const t = usePrescriptionStrings();
  const { formatDay } = useFormat();
  const { formatSize, formatCancellation } = usePrescriptionFormat();
  return (
    <QueryList
      query={usePrescriptions({ patientId })}
      getKey={getId}
      empty={{ icon: 'clipboard', text: t('noPrescriptions') }}
      renderRow={(row) => {
        const courseEnd = row.dispensedAt && getCourseEnd(row, toDay(new Date(row.dispensedAt)));
        return (
          <ExpandableRow
            title={joinDetails(formatDay(row.createdAt), row.diagnosis)}
            subtitle={joinDetails(
              formatSize(row),
              courseEnd && t('courseEnds', { day: formatDay(courseEnd) }),
              formatCancellation(row),
            )}
            badge={<PrescriptionStatusBadge prescription={row} />}
          >
            <PrescriptionBody id={row.id} />
          </ExpandableRow>
        );
      }}
    />
  );
}
