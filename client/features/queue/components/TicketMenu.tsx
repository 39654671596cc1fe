import { ticketApi, type Ticket } from '@loquat/domain/queue/ticket.api';
import { useState } from 'react';
import { ConfirmWriteDialog, IconButton, MenuItems, PopupMenu } from '@/components/ui';
import { useDoctors } from '@/features/staff/services/staff.service';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useQueueStrings } from '../locales';
import { useOpenConsultation } from '../services/ticket.service';

interface TicketMenuItemsProps {
  ticket: Ticket;
  onMarkLeft: () => void;
  onClose: () => void;
}

function TicketMenuItems({ ticket, onMarkLeft, onClose }: TicketMenuItemsProps) {
  const t = useQueueStrings();
  const common = useCommonStrings();
  const { staff } = useStaffSession();
  const otherDoctors = useDoctors()?.filter((doctor) => doctor.id !== ticket.doctorId) ?? [];
  const { openConsultation } = useOpenConsultation();
  const call = useApiMutation(ticketApi.call);
  const skip = useApiMutation(ticketApi.skip);
  const move = useApiMutation(ticketApi.move);

  const { id } = ticket;
  const isWaiting = ticket.status === 'waiting';
  const actions = [
    isWaiting &&
      ticket.doctorId === staff.id && {
        label: t('start'),
        onPress: () => openConsultation(ticket),
      },
    { label: t(isWaiting ? 'callNow' : 'callAgain'), onPress: () => call.run({ id }) },
    isWaiting && { label: t('skip'), onPress: () => skip.run({ id }) },
    ...otherDoctors.map((doctor) => ({
      label: t('moveTo', { doctor: common('doctorName', { name: doctor.name }) }),
      onPress: () => move.run({ id, doctorId: doctor.id }),
    })),
    { label: t('markLeft'), onPress: onMarkLeft },
  ];
  return (
    <MenuItems
      actions={actions.map((action) => action && { ...action, needsServer: true })}
      onClose={onClose}
    />
  );
}

export function TicketMenu({ ticket }: { ticket: Ticket }) {
  const t = useQueueStrings();
  const common = useCommonStrings();
  const { isAllowed } = useStaffSession();
  const [isMarkingLeft, setIsMarkingLeft] = useState(false);
  if (!isAllowed('editFrontDesk')) return null;

  const { id, number, status } = ticket;
  const { name } = ticket.patient;
  return (
    <>
      <PopupMenu
        renderItems={(closeMenu) => (
          <TicketMenuItems
            ticket={ticket}
            onMarkLeft={() => setIsMarkingLeft(true)}
            onClose={closeMenu}
          />
        )}
        renderTrigger={(openMenu) => (
          <IconButton
            icon="more-vertical"
            color={status === 'waiting' ? 'text' : 'onPanel'}
            label={common('actionsFor', { name })}
            onPress={openMenu}
          />
        )}
      />
      {isMarkingLeft && (
        <ConfirmWriteDialog
          title={t('markLeft')}
          message={t('markLeftWarning', { number, name })}
          confirmLabel={t('markLeft')}
          endpoint={ticketApi.markLeft}
          input={{ id }}
          onClose={() => setIsMarkingLeft(false)}
        />
      )}
    </>
  );
}
