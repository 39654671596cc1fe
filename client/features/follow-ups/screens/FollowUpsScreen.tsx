import { FOLLOW_UP_GROUPS } from '@loquat/domain/follow-ups/followUp.api';
import { Button, Card, ChipGroup, FilterChips, Row, Screen, toOptions } from '@/components/ui';
import { useWorkCounts } from '@/features/dashboard/services/dashboard.service';
import { useDoctors } from '@/features/staff/services/staff.service';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useRouteChoice, useRouteParam } from '@/shared/useRouteParam';
import { FollowUpList, useAddFollowUp } from '../components/FollowUpList';
import { useFollowUpStrings } from '../locales';

export function FollowUpsScreen() {
  const t = useFollowUpStrings();
  const common = useCommonStrings();
  const counts = useWorkCounts().data;
  const doctors = useDoctors() ?? [];
  const { action, dialog } = useAddFollowUp();
  const [group = 'due', setGroup] = useRouteChoice('group', FOLLOW_UP_GROUPS);
  const [doctorId, setDoctorId] = useRouteParam('doctorId');
  return (
    <Screen
      title={t('title')}
      subtitle={counts ? t('dueCount', { count: counts.dueFollowUps }) : ''}
      actions={action && <Button variant="main" {...action} />}
    >
      <Row wrap justify="space-between">
        <ChipGroup
          isTabs
          label={t('title')}
          options={toOptions(FOLLOW_UP_GROUPS, t)}
          value={group}
          onChange={setGroup}
        />
        {doctors.length > 1 && (
          <FilterChips
            label={common('doctor')}
            allLabel={t('allDoctors')}
            options={doctors.map(({ id, name }) => ({ value: id, label: name }))}
            value={doctorId}
            onChange={setDoctorId}
          />
        )}
      </Row>
      <Card flex={1}>
        <FollowUpList group={group} doctorId={doctorId} />
      </Card>
      {dialog}
    </Screen>
  );
}
