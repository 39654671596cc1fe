import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { router } from 'expo-router';
import { memo } from 'react';
import { Button, Notice } from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { FAST_POLL_INTERVAL_MS, useApiQuery } from '@/shared/api/useApiQuery';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { usePrescriptionFormat } from '../hooks/usePrescriptionFormat';
import { usePrescriptionStrings } from '../locales';

/** The signed-in doctor's prescriptions that the pharmacy sent back. */
export const SentBackNotices = memo(function SentBackNotices() {
  const t = usePrescriptionStrings();
  const { formatCancellation } = usePrescriptionFormat();
  const enabled = useStaffSession().isAllowed('writeVisits');
  const sentBack = useApiQuery(
    prescriptionApi.listSentBack,
    {},
    { enabled, refetchInterval: FAST_POLL_INTERVAL_MS },
  );
  const dismissal = useApiMutation(prescriptionApi.dismiss);
  return sentBack.data?.items.map((prescription) => (
    <Notice
      key={prescription.id}
      tone="warning"
      icon="corner-up-left"
      text={t('sentBackFor', {
        name: prescription.patient.name,
        reason: formatCancellation(prescription),
      })}
    >
      <Button
        variant="bare"
        needsServer
        label={t('dismiss')}
        onPress={() => dismissal.run({ id: prescription.id })}
      />
      <Button label={t('reissue')} onPress={() => router.navigate(`/reissue/${prescription.id}`)} />
    </Notice>
  ));
});
