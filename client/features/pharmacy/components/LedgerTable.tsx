import type { EndpointInput } from '@loquat/domain/common/endpoint';
import { formatQuantity } from '@loquat/domain/common/formatting';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { stockApi, type LedgerEntry } from '@loquat/domain/pharmacy/stock.api';
import { AppText, getId, QueryTable, TitleBlock, type TableColumn } from '@/components/ui';
import { useApiPages } from '@/shared/api/useApiQuery';
import { useFormat } from '@/shared/i18n/useFormat';
import { usePharmacyStrings } from '../locales';

export function LedgerTable({ filters }: { filters: EndpointInput<typeof stockApi.listMoves> }) {
  const t = usePharmacyStrings();
  const { formatDay } = useFormat();
  const moves = useApiPages(stockApi.listMoves, filters);

  const columns: TableColumn<LedgerEntry>[] = [
    {
      title: t('itemAndBatch'),
      flex: 3,
      render: (move) => <TitleBlock title={formatItemLabel(move.item)} subtitle={move.batchNo} />,
    },
    {
      title: t('whenAndWho'),
      flex: 3,
      render: (move) => (
        <TitleBlock isProse title={formatDay(move.at, 'dateTime')} subtitle={move.staffName} />
      ),
    },
    {
      title: t('movementType'),
      flex: 3,
      render: (move) => <TitleBlock isProse title={t(move.type)} subtitle={move.reason ?? ''} />,
    },
    {
      title: t('quantity'),
      flex: 2,
      alignRight: true,
      render: ({ qty, item }) => (
        <AppText variant="strong" color={Number(qty) > 0 ? 'success' : 'text'}>
          {Number(qty) > 0 && '+'}
          {formatQuantity(qty, item.unit)}
        </AppText>
      ),
    },
  ];
  if (filters.itemId) {
    columns.push({
      title: t('balance'),
      flex: 2,
      alignRight: true,
      render: (move) => formatQuantity(move.balance ?? 0, move.item.unit),
    });
  }
  return (
    <QueryTable
      query={moves}
      columns={columns}
      getKey={getId}
      empty={{ icon: 'repeat', text: t('noMovements') }}
    />
  );
}
