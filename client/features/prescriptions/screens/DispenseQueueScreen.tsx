import type { EndpointOutput } from '@loquat/domain/common/endpoint';
import type { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { router } from 'expo-router';
import { memo, useEffect } from 'react';
import {
  Badge,
  Card,
  ChipGroup,
  EmptyHint,
  getId,
  QueryList,
  SelectableRow,
  SplitScreen,
  Tile,
  toOptions,
} from '@/components/ui';
import { useWorkCounts } from '@/features/dashboard/services/dashboard.service';
import { joinDetails, useElapsedFormat } from '@/shared/i18n/useFormat';
import { useLayout } from '@/shared/theme';
import { useRouteChoice, useRouteParam } from '@/shared/useRouteParam';
import { DispenseCard } from '../components/DispenseCard';
import { usePrescriptionFormat } from '../hooks/usePrescriptionFormat';
import { usePrescriptionStrings } from '../locales';
import { useDispenseQueue } from '../services/prescription.service';

const TABS = ['pending', 'dispensed'] as const;

type QueueEntry = EndpointOutput<typeof prescriptionApi.listQueue>['items'][number];

const QueueRow = memo(function QueueRow({ row, selected }: { row: QueueEntry; selected: boolean }) {
  const t = usePrescriptionStrings();
  const formatElapsed = useElapsedFormat();
  const { formatSize } = usePrescriptionFormat();
  return (
    <SelectableRow
      leading={<Tile label={row.ticketNumber} />}
      title={row.patient.name}
      subtitle={joinDetails(formatSize(row), formatElapsed(row.dispensedAt ?? row.createdAt))}
      selected={selected}
      onPress={() => router.setParams({ id: row.id })}
    >
      {row.status === 'pending' && (
        <Badge tone={row.short ? 'error' : 'success'} label={t(row.short ? 'short' : 'ready')} />
      )}
    </SelectableRow>
  );
});

export function DispenseQueueScreen() {
  const t = usePrescriptionStrings();
  const { isWide } = useLayout();
  const counts = useWorkCounts().data;
  const [status = 'pending'] = useRouteChoice('status', TABS);
  const [selectedId, setSelectedId] = useRouteParam('id');
  const prescriptions = useDispenseQueue(status);
  const nextId = prescriptions.data?.items.find(({ id }) => id !== selectedId)?.id;

  // The selection is pinned in the URL, so that a poll never puts another patient under Dispense.
  useEffect(() => {
    if (isWide && !selectedId && nextId) router.setParams({ id: nextId });
  }, [isWide, selectedId, nextId]);

  return (
    <SplitScreen
      title={t('dispense')}
      subtitle={
        counts
          ? t('dispenseCounts', {
              waiting: counts.pendingPrescriptions,
              dispensed: counts.dispensedToday,
            })
          : ''
      }
      hasSelection={Boolean(selectedId)}
      onClearSelection={() => setSelectedId(undefined)}
      actions={
        <ChipGroup
          isTabs
          label={t('dispense')}
          options={toOptions(TABS, t)}
          value={status}
          onChange={(value) => router.setParams({ status: value, id: undefined })}
        />
      }
      list={
        <QueryList
          query={prescriptions}
          getKey={getId}
          empty={{ icon: 'clipboard', text: t('emptyQueue') }}
          renderRow={(row) => <QueueRow row={row} selected={row.id === selectedId} />}
        />
      }
    >
      {selectedId ? (
        <DispenseCard
          key={selectedId}
          id={selectedId}
          onNext={status === 'pending' && nextId ? () => setSelectedId(nextId) : undefined}
        />
      ) : (
        <Card flex={1}>
          <EmptyHint icon="clipboard" text={t('chooseOne')} />
        </Card>
      )}
    </SplitScreen>
  );
}
