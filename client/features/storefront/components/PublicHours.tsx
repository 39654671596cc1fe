import { appointmentApi, type DoctorSchedule } from '@loquat/domain/appointments/appointment.api';
import { useState } from 'react';
import { Button, Card, Column, Row, SwitchRow } from '@/components/ui';
import { ScheduleDialog } from '@/features/appointments/components/ScheduleDialog';
import { useSchedules } from '@/features/appointments/services/appointment.service';
import { NoDoctorsNotice } from '@/features/staff/components/DoctorChips';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useStorefrontStrings } from '../locales';

export function PublicHours({ canEdit }: { canEdit: boolean }) {
  const t = useStorefrontStrings();
  const schedules = useSchedules().data?.items;
  const update = useApiMutation(appointmentApi.updateSchedule);
  const [editedSchedule, setEditedSchedule] = useState<DoctorSchedule>();
  return (
    <Card title={t('publicHours')}>
      {schedules?.length === 0 && <NoDoctorsNotice />}
      {schedules?.map((schedule) => (
        <Row key={schedule.doctorId} gap="lg">
          <Column flex={1}>
            <SwitchRow
              label={schedule.doctorName}
              value={schedule.isPublic}
              disabled={!canEdit}
              onChange={(isPublic) => update.run({ doctorId: schedule.doctorId, isPublic })}
            />
          </Column>
          {canEdit && (
            <Button
              needsServer
              icon="clock"
              label={t('hours')}
              onPress={() => setEditedSchedule(schedule)}
            />
          )}
        </Row>
      ))}
      {editedSchedule && (
        <ScheduleDialog schedule={editedSchedule} onClose={() => setEditedSchedule(undefined)} />
      )}
    </Card>
  );
}
