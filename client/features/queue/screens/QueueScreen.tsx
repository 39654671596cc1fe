import type { TicketStatus } from '@loquat/domain/queue/ticket.api';
import { isActiveDoctor } from '@loquat/domain/staff/permissions';
import { useState } from 'react';
import { ActionMenu, Button, Dialog, QueryView, Screen } from '@/components/ui';
import { NoDoctorsNotice } from '@/features/staff/components/DoctorChips';
import { useStaffList } from '@/features/staff/services/staff.service';
import { VisitTotalList } from '@/features/visits/components/VisitTotalList';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useLayout } from '@/shared/theme';
import { DisplayLinkDialog } from '../components/DisplayLinkDialog';
import { QueueBoard } from '../components/QueueBoard';
import { WalkInButton } from '../components/WalkInDialog';
import { useQueueStrings } from '../locales';
import { useTickets } from '../services/ticket.service';

export function QueueScreen() {
  const t = useQueueStrings();
  const { staff, isAllowed } = useStaffSession();
  const { isPhone } = useLayout();
  const board = useTickets();
  const staffList = useStaffList();
  const [dialog, setDialog] = useState<'display' | 'seen'>();
  const closeDialog = () => setDialog(undefined);
  const showSeen = { label: t('seenToday'), onPress: () => setDialog('seen') };
  const showDisplay = isAllowed('editFrontDesk') && {
    label: t('display'),
    onPress: () => setDialog('display'),
  };

  const tickets = board.data?.items ?? [];
  const countTickets = (status: TicketStatus) => ({
    count: tickets.filter((ticket) => ticket.status === status).length,
  });
  // A former doctor keeps a lane while it has tickets, so that they can be moved.
  const lanes = (staffList.data?.items ?? [])
    .map((doctor) => ({
      doctor,
      tickets: tickets.filter(({ doctorId }) => doctorId === doctor.id),
      refetch: board.refetch,
    }))
    .filter((lane) => isActiveDoctor(lane.doctor) || lane.tickets.length > 0)
    .sort(
      (left, right) => Number(right.doctor.id === staff.id) - Number(left.doctor.id === staff.id),
    );

  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails(
        t('waitingCount', countTickets('waiting')),
        t('seenCount', countTickets('done')),
      )}
      actions={
        <>
          {isPhone ? (
            <ActionMenu actions={[showSeen, showDisplay]} />
          ) : (
            <>
              <Button variant="bare" {...showSeen} />
              {showDisplay && <Button icon="monitor" {...showDisplay} />}
            </>
          )}
          <WalkInButton />
        </>
      }
    >
      <QueryView<unknown> query={staffList.data ? board : staffList}>
        {() => (lanes.length === 0 ? <NoDoctorsNotice /> : <QueueBoard lanes={lanes} />)}
      </QueryView>
      {dialog === 'display' && <DisplayLinkDialog onClose={closeDialog} />}
      {dialog === 'seen' && (
        <Dialog hasList title={t('seenToday')} onClose={closeDialog}>
          <VisitTotalList />
        </Dialog>
      )}
    </Screen>
  );
}
