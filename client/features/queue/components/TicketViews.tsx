import { ticketApi, type Ticket } from '@loquat/domain/queue/ticket.api';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionMenu, AppText, Button, Column, ListRow, Panel, Row, Tile } from '@/components/ui';
import { usePatientFormat } from '@/features/patients/hooks/usePatientFormat';
import { AbandonVisitDialog } from '@/features/visits/components/AbandonVisitDialog';
import { useVisitStrings } from '@/features/visits/locales';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useElapsedFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useQueueStrings } from '../locales';
import { useOpenConsultation } from '../services/ticket.service';
import { TicketMenu } from './TicketMenu';

export function useTicketFormat() {
  const t = useQueueStrings();
  const formatPatient = usePatientFormat();
  const formatElapsed = useElapsedFormat();
  return function formatTicket({ patient, bookedTime, createdAt, visitStartedAt }: Ticket): string {
    if (visitStartedAt) return joinDetails(formatPatient(patient), formatElapsed(visitStartedAt));
    const source = bookedTime ? t('booked', { time: bookedTime }) : t('walkIn');
    return joinDetails(
      formatPatient(patient),
      source,
      t('waited', { time: formatElapsed(createdAt) }),
    );
  };
}

export function CalledTicket({ ticket }: { ticket: Ticket }) {
  const t = useQueueStrings();
  const formatPatient = usePatientFormat();
  const formatElapsed = useElapsedFormat();
  const { staff, isAllowed } = useStaffSession();
  const { openConsultation, isPending } = useOpenConsultation();
  const call = useApiMutation(ticketApi.call);
  const skip = useApiMutation(ticketApi.skip);
  const { id, patient, calledAt } = ticket;
  return (
    <Panel role="group" aria-label={t('called')}>
      <AppText variant="display" color="onPanel">
        {ticket.number}
      </AppText>
      <Column basis={136}>
        <AppText variant="label" color="onPanelSecondary">
          {t('called')}
        </AppText>
        <AppText variant="section" color="onPanel">
          {patient.name}
        </AppText>
        <AppText variant="caption" color="onPanelSecondary">
          {joinDetails(formatPatient(patient), calledAt && formatElapsed(calledAt))}
        </AppText>
      </Column>
      {isAllowed('editFrontDesk') && (
        <Row wrap style={styles.calledActions}>
          <Button
            needsServer
            label={t('skip')}
            busy={skip.isPending}
            onPress={() => skip.run({ id })}
          />
          {ticket.doctorId === staff.id ? (
            <Button
              variant="main"
              needsServer
              label={t('start')}
              busy={isPending}
              onPress={() => openConsultation(ticket)}
            />
          ) : (
            <Button
              needsServer
              label={t('callAgain')}
              busy={call.isPending}
              onPress={() => call.run({ id })}
            />
          )}
          <TicketMenu ticket={ticket} />
        </Row>
      )}
    </Panel>
  );
}

function ConsultationActions({ ticket }: { ticket: Ticket }) {
  const visitStrings = useVisitStrings();
  const common = useCommonStrings();
  const { staff, isAllowed } = useStaffSession();
  const { openConsultation } = useOpenConsultation();
  const [isAbandoning, setIsAbandoning] = useState(false);
  if (ticket.doctorId === staff.id && isAllowed('writeVisits')) {
    return <Button label={common('open')} onPress={() => openConsultation(ticket)} />;
  }
  if (!isAllowed('administerClinic') || !ticket.visitId) return null;
  return (
    <>
      <ActionMenu
        label={common('actionsFor', { name: ticket.patient.name })}
        actions={[
          {
            label: visitStrings('abandon'),
            needsServer: true,
            onPress: () => setIsAbandoning(true),
          },
        ]}
      />
      {isAbandoning && (
        <AbandonVisitDialog visitId={ticket.visitId} onClose={() => setIsAbandoning(false)} />
      )}
    </>
  );
}

export const TicketRow = memo(function TicketRow({ ticket }: { ticket: Ticket }) {
  const formatTicket = useTicketFormat();
  const isWaiting = ticket.status === 'waiting';
  return (
    <ListRow
      leading={<Tile label={ticket.number} tone={isWaiting ? 'neutral' : 'info'} />}
      title={ticket.patient.name}
      subtitle={formatTicket(ticket)}
    >
      {isWaiting ? <TicketMenu ticket={ticket} /> : <ConsultationActions ticket={ticket} />}
    </ListRow>
  );
});

const styles = StyleSheet.create({ calledActions: { maxWidth: '100%' } });
