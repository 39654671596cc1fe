import { shiftDay } from '@loquat/domain/common/days';
import { followUpApi } from '@loquat/domain/follow-ups/followUp.api';
import { countCourseDays } from '@loquat/domain/prescriptions/course';
import type { VisitDetail } from '@loquat/domain/visits/visit.api';
import { router } from 'expo-router';
import {
  Button,
  Card,
  Column,
  FailureNotice,
  Notice,
  Row,
  ScrollArea,
  SubmitButton,
} from '@/components/ui';
import { NowPanel } from '@/features/dashboard/components/NowPanel';
import { FollowUpFields } from '@/features/follow-ups/components/NewFollowUpDialog';
import { useFollowUpStrings } from '@/features/follow-ups/locales';
import { SentBackNotices } from '@/features/prescriptions/components/SentBackNotices';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useFormat } from '@/shared/i18n/useFormat';
import { useVisitStrings } from '../locales';
import { ConsultationFrame } from './ConsultationFrame';
import { VisitRecord } from './VisitRecord';

const DEFAULT_FOLLOW_UP_DAYS = 7;

function FollowUpOffer({ visit }: { visit: VisitDetail }) {
  const t = useVisitStrings();
  const followUpStrings = useFollowUpStrings();
  const { formatDay } = useFormat();
  const { id: visitId, patientId, date, prescriptions } = visit;
  const followUps = useApiQuery(followUpApi.list, { patientId }).data?.items;
  const planned = followUps?.find((followUp) => followUp.visitId === visitId);
  const upcoming = followUps?.find(({ status, due }) => status === 'due' && due > date);
  const medicineEndDay =
    prescriptions.length > 0
      ? shiftDay(date, Math.max(...prescriptions.map(countCourseDays)))
      : undefined;
  const form = useApiForm(followUpApi.create, {
    defaultValues: {
      patientId,
      visitId,
      // Not the diagnosis: the front desk reads follow-ups, and may not read the record.
      note: t('followUpReason'),
      due: medicineEndDay ?? shiftDay(date, DEFAULT_FOLLOW_UP_DAYS),
    },
  });

  if (planned)
    return (
      <Notice
        tone="success"
        icon="check"
        text={t('followUpPlanned', { day: formatDay(planned.due) })}
      />
    );
  return (
    <Card title={t('followUp')}>
      {upcoming && (
        <Notice
          tone="info"
          icon="calendar"
          text={t('followUpPlanned', { day: formatDay(upcoming.due) })}
        />
      )}
      <FollowUpFields control={form.control} medicineEndDay={medicineEndDay} />
      <FailureNotice error={form.error} />
      <Row justify="flex-end">
        <SubmitButton form={form} label={followUpStrings('add')} />
      </Row>
    </Card>
  );
}

export function FinishedConsultation({ visit }: { visit: VisitDetail }) {
  const t = useVisitStrings();
  const isClosed = visit.status === 'closed';
  return (
    <ConsultationFrame
      visit={visit}
      actions={
        <Button icon="list" label={t('backToQueue')} onPress={() => router.navigate('/queue')} />
      }
    >
      <ScrollArea>
        <Row wrap gap="lg" align="flex-start">
          <Column basis={420} gap="lg">
            {isClosed && <FollowUpOffer visit={visit} />}
            <NowPanel />
            <SentBackNotices />
          </Column>
          <Card basis={340} title={t(isClosed ? 'finished' : 'open')}>
            <VisitRecord visit={visit} />
          </Card>
        </Row>
      </ScrollArea>
    </ConsultationFrame>
  );
}
