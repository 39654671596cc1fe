import { ticketApi, type Ticket, type TicketStatus } from '@loquat/domain/queue/ticket.api';
import type { Staff } from '@loquat/domain/staff/staff.api';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useDeferredValue } from 'react';
import { AppText, Button, Card, Column, EmptyHint, Row, type ButtonProps } from '@/components/ui';
import { SentBackNotices } from '@/features/prescriptions/components/SentBackNotices';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useQueueStrings } from '../locales';
import { CalledTicket, TicketRow } from './TicketViews';

const INITIAL_ROW_COUNT = 7;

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

function TicketSection({ title, tickets }: { title: string; tickets: Ticket[] }) {
  // The rows below the fold render after the first paint.
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  if (tickets.length === 0) return null;
  return (
    <Column gap="xs" role="group" aria-label={title}>
      <AppText variant="label">{title}</AppText>
      <Column>
        {tickets.slice(0, rowCount).map((ticket) => (
          <TicketRow key={ticket.id} ticket={ticket} />
        ))}
      </Column>
    </Column>
  );
}

export function QueueLane({ doctor, tickets }: { doctor: Staff; tickets: Ticket[] }) {
  const t = useQueueStrings();
  const common = useCommonStrings();
  const { staff, isAllowed } = useStaffSession();
  const filterByStatus = (status: TicketStatus) =>
    tickets.filter((ticket) => ticket.status === status);
  const waiting = filterByStatus('waiting');
  const averageMinutes = calculateAverageMinutes(filterByStatus('done'));
  const doctorName = common('doctorName', { name: doctor.name });

  return (
    <Card basis={400} role="region" aria-label={doctorName}>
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
      {doctor.id === staff.id && <SentBackNotices />}
      {filterByStatus('called').map((ticket) => (
        <CalledTicket key={ticket.id} ticket={ticket} />
      ))}
      <TicketSection title={t('inConsultation')} tickets={filterByStatus('in_consult')} />
      <TicketSection title={t('waiting')} tickets={waiting} />
      {waiting.length === 0 && <EmptyHint icon="users" text={t('emptyLane')} />}
    </Card>
  );
}
