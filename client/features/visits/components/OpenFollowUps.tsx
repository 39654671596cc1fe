import { followUpApi } from '@loquat/domain/follow-ups/followUp.api';
import type { VisitDetail } from '@loquat/domain/visits/visit.api';
import { memo } from 'react';
import { Card, CheckboxRow, toggleValue } from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useFormat } from '@/shared/i18n/useFormat';
import { useVisitStrings } from '../locales';
import { editDraft } from '../services/draft.service';

export const OpenFollowUps = memo(function OpenFollowUps({
  visit,
  completedIds,
}: {
  visit: VisitDetail;
  completedIds: string[];
}) {
  const t = useVisitStrings();
  const { formatDay } = useFormat();
  const followUps = useApiQuery(followUpApi.list, {
    patientId: visit.patientId,
  }).data?.items.filter(({ status }) => status === 'due');
  if (!followUps?.length) return null;
  return (
    <Card>
      {followUps.map(({ id, due, note }) => (
        <CheckboxRow
          key={id}
          label={t('closeFollowUp', { day: formatDay(due, 'short') })}
          hint={note}
          value={completedIds.includes(id)}
          onChange={() =>
            editDraft(visit, () => ({ completedFollowUpIds: toggleValue(completedIds, id) }))
          }
        />
      ))}
    </Card>
  );
});
