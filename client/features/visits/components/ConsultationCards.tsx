import type { VisitDetail } from '@loquat/domain/visits/visit.api';
import { memo, type ReactNode } from 'react';
import { Card, Notice, ScrollArea } from '@/components/ui';
import { useLayout } from '@/shared/theme';
import { useVisitStrings } from '../locales';
import { useDraftPart } from '../services/draft.service';
import { ChargeList } from './ChargeList';
import { EarlierVisits } from './EarlierVisits';
import { RecentNotes } from './RecentNotes';
import { RecordFields, VitalFields } from './RecordFields';

/** Fills and scrolls within its column on a wide screen, and grows with its content otherwise. */
function ColumnCard({ title, children }: { title: string; children: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <Card flex={isWide ? 1 : undefined} title={title}>
      {isWide ? <ScrollArea>{children}</ScrollArea> : children}
    </Card>
  );
}

export const RecordCard = memo(function RecordCard({ visit }: { visit: VisitDetail }) {
  const t = useVisitStrings();
  const charges = useDraftPart(visit, 'charges');
  return (
    <ColumnCard title={t('record')}>
      {visit.addenda.map(({ id, text }) => (
        <Notice key={id} tone="warning" text={`${t('fromOtherDevice')}\n${text}`} />
      ))}
      <RecordFields visit={visit} />
      <VitalFields visit={visit} />
      <ChargeList visit={visit} charges={charges} />
    </ColumnCard>
  );
});

export const HistoryCard = memo(function HistoryCard({
  visit,
  onRepeated,
}: {
  visit: VisitDetail;
  onRepeated: (prescriptionKey: string | undefined) => void;
}) {
  const t = useVisitStrings();
  return (
    <ColumnCard title={t('earlierVisits')}>
      <RecentNotes patientId={visit.patientId} />
      <EarlierVisits visit={visit} onRepeated={onRepeated} />
    </ColumnCard>
  );
});
