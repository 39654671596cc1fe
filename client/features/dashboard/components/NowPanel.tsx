import type { TicketStatus } from '@loquat/domain/queue/ticket.api';
import { hasRole } from '@loquat/domain/staff/permissions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText, Button, Column, Panel } from '@/components/ui';
import { useDispenseQueue } from '@/features/prescriptions/services/prescription.service';
import { CallNextButton } from '@/features/queue/components/QueueLane';
import { useTicketFormat } from '@/features/queue/components/TicketViews';
import { useOpenConsultation, useTickets } from '@/features/queue/services/ticket.service';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useDashboardStrings } from '../locales';

interface PanelContentProps {
  label: string;
  title: string;
  details?: string;
  children?: ReactNode;
}

function PanelContent({ label, title, details, children }: PanelContentProps) {
  return (
    <Panel>
      <Column basis={180}>
        <AppText variant="label" color="onPanelSecondary">
          {label}
        </AppText>
        <AppText variant="title" color="onPanel">
          {title}
        </AppText>
        {details ? (
          <AppText variant="caption" color="onPanelSecondary">
            {details}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Panel>
  );
}

/** Without `doctorId`, shows the clinic's next patient. */
function QueuePanel({ doctorId }: { doctorId?: string }) {
  const t = useDashboardStrings();
  const formatTicket = useTicketFormat();
  const { openConsultation, isPending } = useOpenConsultation();
  const tickets = useTickets().data?.items;
  const findTicket = (status: TicketStatus) =>
    tickets?.find((entry) => entry.status === status && (!doctorId || entry.doctorId === doctorId));

  const ownTicket = doctorId ? (findTicket('called') ?? findTicket('in_consult')) : undefined;
  const ticket = ownTicket ?? findTicket('waiting');
  if (!ticket) return <PanelContent label={t('now')} title={tickets ? t('queueEmpty') : ' '} />;

  const content = {
    title: `${ticket.number} · ${ticket.patient.name}`,
    details: formatTicket(ticket),
  };
  if (!ownTicket) {
    return (
      <PanelContent {...content} label={t('nextInLine')}>
        <CallNextButton key={ticket.id} doctorId={ticket.doctorId} />
      </PanelContent>
    );
  }
  const isCalled = ticket.status === 'called';
  return (
    <PanelContent {...content} label={t(isCalled ? 'calledToRoom' : 'inYourRoom')}>
      <Button
        icon="arrow-right"
        needsServer={isCalled}
        label={t(isCalled ? 'startConsultation' : 'continueConsultation')}
        busy={isPending}
        onPress={() => openConsultation(ticket)}
      />
    </PanelContent>
  );
}

function DispensePanel() {
  const t = useDashboardStrings();
  const common = useCommonStrings();
  const pending = useDispenseQueue('pending').data?.items;
  const next = pending?.[0];
  if (!next)
    return <PanelContent label={t('now')} title={pending ? t('nothingToDispense') : ' '} />;
  return (
    <PanelContent
      label={t('nextToDispense')}
      title={`${next.ticketNumber} · ${next.patient.name}`}
      details={next.diagnosis}
    >
      <Button
        icon="arrow-right"
        label={common('open')}
        onPress={() => router.navigate(`/dispense?id=${next.id}`)}
      />
    </PanelContent>
  );
}

export function NowPanel() {
  const { staff } = useStaffSession();
  if (hasRole(staff, 'doctor')) return <QueuePanel doctorId={staff.id} />;
  return hasRole(staff, 'pharmacist') ? <DispensePanel /> : <QueuePanel />;
}
