import { sumAmounts } from '@loquat/domain/common/decimal';
import { formatQuantity } from '@loquat/domain/common/formatting';
import { getExpiryStatus } from '@loquat/domain/pharmacy/expiry';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { stockApi, type ExpiryRow } from '@loquat/domain/pharmacy/stock.api';
import { useState } from 'react';
import {
  Button,
  Card,
  ConfirmWriteDialog,
  Dialog,
  getId,
  ListRow,
  Money,
  QueryList,
  QueryTable,
  Row,
  StatCard,
  TitleBlock,
  type TableColumn,
} from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useLayout } from '@/shared/theme';
import { usePharmacyStrings } from '../locales';
import { useBatchActionsColumn } from './BatchActions';
import { ExpiryBadge } from './ExpiryBadge';
import { ForecastBar } from './ForecastBar';

function WriteOffHistoryDialog({ onClose }: { onClose: () => void }) {
  const t = usePharmacyStrings();
  const { formatDay } = useFormat();
  return (
    <Dialog hasList title={t('writeOffs')} onClose={onClose}>
      <QueryList
        query={useApiQuery(stockApi.listWriteOffs, {})}
        getKey={(row) => row.month}
        empty={{ icon: 'check', text: t('noWriteOffs') }}
        renderRow={({ month, batchCount, cost }) => (
          <ListRow
            title={formatDay(month, 'month')}
            subtitle={t('batchCount', { count: batchCount })}
          >
            <Money value={cost} />
          </ListRow>
        )}
      />
    </Dialog>
  );
}

function WriteOffActions({ expiredCount }: { expiredCount: number }) {
  const t = usePharmacyStrings();
  const [dialog, setDialog] = useState<'history' | 'writeOffAll'>();
  const closeDialog = () => setDialog(undefined);
  return (
    <Row wrap justify="flex-end">
      <Button variant="bare" label={t('writeOffs')} onPress={() => setDialog('history')} />
      {expiredCount > 0 && (
        <Button
          variant="danger"
          needsServer
          label={t('writeOffAll')}
          onPress={() => setDialog('writeOffAll')}
        />
      )}
      {dialog === 'history' && <WriteOffHistoryDialog onClose={closeDialog} />}
      {dialog === 'writeOffAll' && (
        <ConfirmWriteDialog
          title={t('writeOffAll')}
          message={t('writeOffAllHint', { count: expiredCount })}
          confirmLabel={t('writeOff')}
          endpoint={stockApi.writeOffExpired}
          input={{}}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}

export function ExpiryTab() {
  const t = usePharmacyStrings();
  const { formatMoney } = useFormat();
  const { isPhone } = useLayout();
  const { clinic, today, isAllowed } = useStaffSession();
  const canManage = isAllowed('manageStock');
  const actionsColumn = useBatchActionsColumn();
  const forecast = useApiQuery(stockApi.getExpiry, {});

  const filterByStatus = (status: string) =>
    forecast.data?.items.filter(
      (row) => getExpiryStatus(row.expiry, today, clinic.expiryWarnDays) === status,
    ) ?? [];
  const expired = filterByStatus('expired');
  const expiring = filterByStatus('expiring');
  const formatCost = (rows: ExpiryRow[], field: 'cost' | 'costAtRisk') =>
    formatMoney(sumAmounts(rows.map((row) => row[field] ?? 0)));
  const summarizeRows = (rows: ExpiryRow[]) =>
    forecast.data && joinDetails(String(rows.length), canManage && formatCost(rows, 'cost'));

  const columns: TableColumn<ExpiryRow>[] = [
    {
      title: t('itemAndBatch'),
      flex: 3,
      render: (row) => <TitleBlock title={formatItemLabel(row.item)} subtitle={row.batchNo} />,
    },
    { title: t('expiry'), flex: 3.6, render: (row) => <ExpiryBadge expiry={row.expiry} /> },
    {
      title: t('onHand'),
      flex: 2,
      alignRight: true,
      render: (row) => formatQuantity(row.qtyOnHand, row.item.unit),
    },
    { title: t('forecast'), flex: 3.8, render: (row) => <ForecastBar row={row} /> },
  ];
  if (canManage) {
    columns.push(
      {
        title: t('costAtRisk'),
        flex: 2,
        alignRight: true,
        render: (row) => (row.usedUpOn ? '–' : <Money value={row.costAtRisk ?? '0'} />),
      },
      actionsColumn,
    );
  }

  const stats = (
    <Row wrap gap="md" align="stretch">
      <StatCard icon="x-octagon" tone="error" label={t('expired')} value={summarizeRows(expired)} />
      <StatCard
        icon="clock"
        tone="warning"
        label={t('expiringWithin', { count: clinic.expiryWarnDays })}
        value={summarizeRows(expiring)}
      />
      {canManage && (
        <StatCard
          icon="trash-2"
          tone="count"
          label={t('likelyUnused')}
          value={
            forecast.data && formatCost([...expiring, ...filterByStatus('valid')], 'costAtRisk')
          }
        />
      )}
    </Row>
  );
  const writeOffActions = canManage ? <WriteOffActions expiredCount={expired.length} /> : null;
  const tableProps = {
    query: forecast,
    columns,
    getKey: getId,
    empty: { icon: 'check', text: t('noExpiryRisk') },
  } as const;

  // A phone has no room for fixed parts, so they scroll with the rows.
  if (isPhone) return <QueryTable {...tableProps} header={stats} footer={writeOffActions} />;
  return (
    <>
      {stats}
      <Card flex={1}>
        <QueryTable {...tableProps} />
        {writeOffActions}
      </Card>
    </>
  );
}
