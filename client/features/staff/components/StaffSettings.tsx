import { formatPhone } from '@loquat/domain/common/formatting';
import type { Staff } from '@loquat/domain/staff/staff.api';
import { useState } from 'react';
import { Badge, Button, Card, Column, ListRow, QueryView, ReadingColumn } from '@/components/ui';
import { ScheduleDialog } from '@/features/appointments/components/ScheduleDialog';
import { useSchedules } from '@/features/appointments/services/appointment.service';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useRoleFormat, useStaffStrings } from '../locales';
import { useStaffList } from '../services/staff.service';
import { EditStaffDialog, InviteDialog } from './StaffDialogs';

function StaffRow({ staff, canEdit }: { staff: Staff; canEdit: boolean }) {
  const t = useStaffStrings();
  const common = useCommonStrings();
  const formatRoles = useRoleFormat();
  const [dialog, setDialog] = useState<'edit' | 'hours'>();
  const closeDialog = () => setDialog(undefined);
  const schedule = useSchedules().data?.items.find(({ doctorId }) => doctorId === staff.id);
  return (
    <ListRow
      title={staff.name}
      subtitle={joinDetails(formatRoles(staff), formatPhone(staff.phone))}
    >
      {!staff.active && <Badge label={t('deactivated')} />}
      {staff.active && !staff.userId && <Badge tone="warning" label={t('invited')} />}
      {canEdit && schedule && (
        <Button icon="clock" label={t('hours')} onPress={() => setDialog('hours')} />
      )}
      {canEdit && <Button label={common('edit')} onPress={() => setDialog('edit')} />}
      {dialog === 'edit' && <EditStaffDialog staff={staff} onClose={closeDialog} />}
      {dialog === 'hours' && schedule && (
        <ScheduleDialog schedule={schedule} onClose={closeDialog} />
      )}
    </ListRow>
  );
}

export function StaffSettings() {
  const t = useStaffStrings();
  const canEdit = useStaffSession().isAllowed('administerClinic');
  const staffList = useStaffList();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <ReadingColumn>
      <Card
        title={t('staff')}
        action={
          canEdit && (
            <Button
              variant="main"
              needsServer
              icon="user-plus"
              label={t('invite')}
              onPress={() => setIsInviting(true)}
            />
          )
        }
      >
        <QueryView query={staffList}>
          {({ items }) => (
            <Column>
              {items.map((staff) => (
                <StaffRow key={staff.id} staff={staff} canEdit={canEdit} />
              ))}
            </Column>
          )}
        </QueryView>
      </Card>
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </ReadingColumn>
  );
}
