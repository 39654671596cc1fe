import { sumAmounts } from '@loquat/domain/common/decimal';
import { formatQuantity } from '@loquat/domain/common/formatting';
import { hasShortage } from '@loquat/domain/pharmacy/allocation';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { formatDirections } from '@loquat/domain/prescriptions/directions';
import type { PrescriptionDetail } from '@loquat/domain/prescriptions/prescription.api';
import type { PrescriptionLine } from '@loquat/domain/prescriptions/prescription.schema';
import {
  AppText,
  Badge,
  Column,
  Row,
  TableHeader,
  TableRow,
  TitleBlock,
  type TableColumn,
} from '@/components/ui';
import { ExpiryBadge } from '@/features/pharmacy/components/ExpiryBadge';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { usePrescriptionStrings } from '../locales';

export function PickList({ prescription }: { prescription: PrescriptionDetail }) {
  const t = usePrescriptionStrings();
  const { language, formatMoney } = useFormat();
  const { type, packets, status } = prescription;

  // One row per item, since an item on two lines is picked once.
  const rows = prescription.allocations.flatMap((allocation) => {
    const lines = prescription.lines.filter((line) => line.itemId === allocation.itemId);
    return lines[0] ? { ...allocation, lines, item: lines[0] } : [];
  });
  const formatLine = (line: PrescriptionLine) =>
    type === 'western'
      ? formatDirections(line, language)
      : joinDetails(`${formatQuantity(line.dose, line.unit)} × ${packets}`, line.usage);

  const columns: TableColumn<(typeof rows)[number]>[] = [
    {
      title: t('item'),
      flex: 4,
      render: ({ item, lines }) => (
        <TitleBlock title={formatItemLabel(item)} subtitle={lines.map(formatLine).join('\n')} />
      ),
    },
    {
      title: t(status === 'pending' ? 'takeFrom' : 'takenFrom'),
      flex: 5,
      render: (row) => (
        <>
          {row.picks.map(({ batchId, batchNo, qty, expiry }) => (
            <Row key={batchId} wrap gap="xs">
              <AppText>{t('pick', { quantity: formatQuantity(qty), batchNo })} </AppText>
              <ExpiryBadge expiry={expiry} hideDaysLeft />
            </Row>
          ))}
          {hasShortage(row) && (
            <Badge
              tone="error"
              label={t('shortBy', { quantity: formatQuantity(row.shortage, row.item.unit) })}
            />
          )}
        </>
      ),
    },
    {
      title: t('quantity'),
      width: 86,
      alignRight: true,
      render: ({ qty, item }) => (
        <AppText variant="strong" align="right">
          {formatQuantity(qty, item.unit)}
        </AppText>
      ),
    },
    {
      title: t('amount'),
      width: 70,
      alignRight: true,
      render: ({ lines }) => formatMoney(sumAmounts(lines.map((line) => line.amount))),
    },
  ];

  return (
    <Column>
      <TableHeader columns={columns} />
      {rows.map((row) => (
        <TableRow key={row.itemId} columns={columns} row={row} />
      ))}
    </Column>
  );
}
