import { ticketApi, type Ticket, type TicketStatus } from '@loquat/domain/queue/ticket.api';
import type { Staff } from '@loquat/domain/staff/staff.api';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  getId,
  QueryList,
  Row,
  type ButtonProps,
} from '@/components/ui';
import { SPACE } from '@/constants/scales';
import { SentBackNotices } from '@/features/prescriptions/components/SentBackNotices';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useQueueStrings } from '../locales';
import { CalledTicket, TicketRow } from './TicketViews';

/** Key it by the first waiting ticket, so that a lost reply's key is not reused for the next one. */
export function CallNextButton({
  doctorId,
  variant,
}: { doctorId: string } & Pick<ButtonProps, 'variant'>) {
  const t = useQueueStrings();
  const { run, isPending } = useApiMutation(ticketApi.callNext);
  return (
    <Button
      variant={variant}
      needsServer
      icon="volume-2"
      label={t('callNext')}
      busy={isPending}
      onPress={() => run({ doctorId })}
    />
  );
}

function calculateAverageMinutes(doneTickets: Ticket[]): number {
  const durations = doneTickets.flatMap(({ visitStartedAt, visitClosedAt }) =>
    visitStartedAt && visitClosedAt ? differenceInMinutes(visitClosedAt, visitStartedAt) : [],
  );
  return Math.round(durations.reduce((sum, minutes) => sum + minutes / durations.length, 0));
}

export interface QueueLaneProps {
  doctor: Staff;
  tickets: Ticket[];
  refetch: () => Promise<unknown>;
}

export function QueueLane({ doctor, tickets, refetch }: QueueLaneProps) {
  const t = useQueueStrings();
  const common = useCommonStrings();
  const { staff, isAllowed } = useStaffSession();
  const filterByStatus = (status: TicketStatus) =>
    tickets.filter((ticket) => ticket.status === status);
  const waiting = filterByStatus('waiting');
  const inConsultation = filterByStatus('in_consult');
  const averageMinutes = calculateAverageMinutes(filterByStatus('done'));
  const doctorName = common('doctorName', { name: doctor.name });

  const listHeader = (
    <Column gap="md">
      {doctor.id === staff.id && <SentBackNotices />}
      {filterByStatus('called').map((ticket) => (
        <CalledTicket key={ticket.id} ticket={ticket} />
      ))}
      {inConsultation.length > 0 && (
        <Column role="group" aria-label={t('inConsultation')}>
          <AppText variant="label" style={styles.sectionTitle}>
            {t('inConsultation')}
          </AppText>
          {inConsultation.map((ticket) => (
            <TicketRow key={ticket.id} ticket={ticket} />
          ))}
        </Column>
      )}
      {waiting.length > 0 && (
        <AppText variant="label" style={styles.sectionTitle}>
          {t('waiting')}
        </AppText>
      )}
    </Column>
  );

  return (
    <Card flex={1} role="region" aria-label={doctorName}>
      <Row>
        <Column flex={1}>
          <AppText variant="section">{doctorName}</AppText>
          <AppText variant="caption">
            {joinDetails(
              t('waitingCount', { count: waiting.length }),
              averageMinutes > 0 && t('pace', { count: averageMinutes }),
            )}
          </AppText>
        </Column>
        {isAllowed('editFrontDesk') && (
          <CallNextButton key={waiting[0]?.id} doctorId={doctor.id} variant="primary" />
        )}
      </Row>
      <QueryList
        query={{ data: { items: waiting }, error: null, refetch }}
        getKey={getId}
        header={listHeader}
        empty={{ icon: 'users', text: t('emptyLane') }}
        renderRow={(ticket) => <TicketRow ticket={ticket} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ sectionTitle: { marginBottom: SPACE.xs } });
