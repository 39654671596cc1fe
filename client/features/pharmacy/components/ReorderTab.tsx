import { Decimal } from '@loquat/domain/common/decimal';
import { formatQuantity } from '@loquat/domain/common/formatting';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { stockApi, type ReorderRow } from '@loquat/domain/pharmacy/stock.api';
import { Card, getId, QueryTable, TitleBlock, type TableColumn } from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { usePharmacyStrings } from '../locales';
import { openItem } from '../navigation';

function formatPacks({ suggestedQty, packName, packSize }: ReorderRow): string {
  return packName && packSize
    ? formatQuantity(new Decimal(suggestedQty).div(packSize), packName)
    : '';
}

export function ReorderTab() {
  const t = usePharmacyStrings();
  const columns: TableColumn<ReorderRow>[] = [
    {
      title: t('item'),
      flex: 2,
      render: (row) => <TitleBlock title={formatItemLabel(row)} subtitle={row.maker} />,
    },
    {
      title: t('usable'),
      alignRight: true,
      render: (row) => formatQuantity(row.usableQty, row.unit),
    },
    {
      title: t('dailyUse'),
      alignRight: true,
      render: (row) => formatQuantity(row.dailyUse, row.unit),
    },
    { title: t('daysOfCover'), alignRight: true, render: (row) => String(row.daysOfCover ?? '–') },
    {
      title: t('suggested'),
      alignRight: true,
      render: (row) => (
        <TitleBlock
          title={formatQuantity(row.suggestedQty, row.unit)}
          subtitle={formatPacks(row)}
        />
      ),
    },
  ];
  return (
    <Card flex={1}>
      <QueryTable
        query={useApiQuery(stockApi.getReorderList, {})}
        columns={columns}
        getKey={getId}
        empty={{ icon: 'check', text: t('nothingToOrder') }}
        onPress={({ id }) => openItem(id)}
      />
    </Card>
  );
}
