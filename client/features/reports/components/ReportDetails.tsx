import { formatQuantity } from '@loquat/domain/common/formatting';
import type { Period } from '@loquat/domain/common/period';
import type { Report } from '@loquat/domain/reports/report.api';
import { useState } from 'react';
import {
  Button,
  Card,
  ChipGroup,
  Column,
  Money,
  RankingChart,
  Row,
  TableHeader,
  TableRow,
  TitleBlock,
  toOptions,
  TrendChart,
  type TableColumn,
} from '@/components/ui';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useReportStrings } from '../locales';

const MEASURES = ['visits', 'revenue'] as const;
const TOP_ITEM_COUNT = 5;
const TABLE_PAGE_SIZE = 25;

export function usePeriodFormat() {
  const { formatDay } = useFormat();
  return ({ from, to }: Period) =>
    from === to ? formatDay(to) : `${formatDay(from)} – ${formatDay(to)}`;
}

function RevenueTable<Row extends { id: string; revenue: string }>({
  rows,
  columns,
}: {
  rows: Row[];
  columns: TableColumn<Row>[];
}) {
  const t = useReportStrings();
  const [rowCount, setRowCount] = useState(TABLE_PAGE_SIZE);
  const allColumns = [
    ...columns,
    { title: t('revenue'), alignRight: true, render: (row: Row) => <Money value={row.revenue} /> },
  ];
  return (
    <Column>
      <TableHeader columns={allColumns} />
      {rows.slice(0, rowCount).map((row) => (
        <TableRow key={row.id} columns={allColumns} row={row} />
      ))}
      {rows.length > rowCount && (
        <Button label={t('showMore')} onPress={() => setRowCount(rowCount * 2)} />
      )}
    </Column>
  );
}

export function ReportDetails({
  report: { period, comparisonPeriod, series, tables },
}: {
  report: Report;
}) {
  const t = useReportStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const formatPeriod = usePeriodFormat();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('visits');
  const { today } = useStaffSession();
  const getValues = (points: typeof series.current) =>
    points.map((point) => Number(point[measure]));

  return (
    <>
      <Card
        title={t('byDay')}
        action={
          <ChipGroup
            label={t('byDay')}
            options={toOptions(MEASURES, t)}
            value={measure}
            onChange={setMeasure}
          />
        }
      >
        <TrendChart
          label={t(measure)}
          range={[formatDay(period.from, 'weekday'), formatDay(period.to, 'weekday')]}
          series={[
            {
              label: formatPeriod(comparisonPeriod),
              color: 'border',
              values: getValues(series.previous),
            },
            {
              label: formatPeriod(period),
              color: 'coral',
              values: getValues(series.current.filter(({ day }) => day <= today)),
            },
          ]}
        />
      </Card>
      <Row wrap gap="md" align="stretch">
        <Card basis={320} title={t('byDoctor')}>
          <RankingChart
            label={t(measure)}
            bars={tables.doctors.map((row) => ({ label: row.name, value: Number(row[measure]) }))}
          />
          <RevenueTable
            rows={tables.doctors}
            columns={[
              { title: common('doctor'), render: (row) => <TitleBlock title={row.name} /> },
              { title: t('visits'), alignRight: true, render: (row) => String(row.visits) },
            ]}
          />
        </Card>
        <Card basis={320} title={t('topItems')}>
          <RankingChart
            label={t('topItems')}
            bars={tables.items
              .slice(0, TOP_ITEM_COUNT)
              .map((row) => ({ label: row.name, value: Number(row.revenue) }))}
          />
        </Card>
      </Row>
      <Card title={t('byItem')}>
        <RevenueTable
          rows={tables.items}
          columns={[
            {
              title: t('item'),
              flex: 2,
              render: (row) => <TitleBlock title={row.name} subtitle={t(row.kind)} />,
            },
            {
              title: t('quantity'),
              alignRight: true,
              render: (row) => formatQuantity(row.qty, row.unit),
            },
          ]}
        />
      </Card>
    </>
  );
}
