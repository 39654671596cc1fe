import { followUpApi, type FollowUpGroup } from '@loquat/domain/follow-ups/followUp.api';
import type { PatientSummary } from '@loquat/domain/patients/patient.api';
import { useState } from 'react';
import { getId, QueryList, type Action } from '@/components/ui';
import { SLOW_POLL_INTERVAL_MS, useApiPages } from '@/shared/api/useApiQuery';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useFollowUpStrings } from '../locales';
import { FollowUpRow } from './FollowUpRow';
import { NewFollowUpDialog } from './NewFollowUpDialog';

/** Returns the "Add follow-up" action, if the user has it, and the dialog that it opens. */
export function useAddFollowUp(patient?: PatientSummary) {
  const t = useFollowUpStrings();
  const [isOpen, setIsOpen] = useState(false);
  const action: Action | false = useStaffSession().isAllowed('editFrontDesk') && {
    icon: 'plus',
    label: t('add'),
    needsServer: true,
    onPress: () => setIsOpen(true),
  };
  return {
    action,
    dialog: isOpen && <NewFollowUpDialog patient={patient} onClose={() => setIsOpen(false)} />,
  };
}

interface FollowUpListProps {
  patient?: PatientSummary;
  doctorId?: string;
  group?: FollowUpGroup;
}

export function FollowUpList({ patient, ...filters }: FollowUpListProps) {
  const t = useFollowUpStrings();
  const { action, dialog } = useAddFollowUp(patient);
  const followUps = useApiPages(
    followUpApi.list,
    { ...filters, patientId: patient?.id },
    { refetchInterval: SLOW_POLL_INTERVAL_MS },
  );
  return (
    <>
      <QueryList
        query={followUps}
        getKey={getId}
        empty={{ icon: 'phone-call', text: t('empty'), action }}
        renderRow={(followUp) => <FollowUpRow followUp={followUp} showsPatient={!patient} />}
      />
      {dialog}
    </>
  );
}
