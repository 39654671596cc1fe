import { shiftDay } from '@loquat/domain/common/days';
import { formatQuantity } from '@loquat/domain/common/formatting';
import type { Period } from '@loquat/domain/common/period';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import {
  MAX_MOVEMENT_PERIOD_DAYS,
  STOCK_MOVE_TYPES,
  stockApi,
  type ItemTurnover,
} from '@loquat/domain/pharmacy/stock.api';
import { exportApi } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { useState } from 'react';
import {
  Button,
  Card,
  ChipGroup,
  FieldRow,
  PeriodPicker,
  QueryTable,
  Row,
  SelectField,
  TitleBlock,
  toOptions,
  type TableColumn,
} from '@/components/ui';
import { useExport } from '@/features/spreadsheets/services/spreadsheet.service';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useRouteChoice, useRouteParam } from '@/shared/useRouteParam';
import { usePharmacyStrings } from '../locales';
import { useCatalog } from '../services/item.service';
import { LedgerTable } from './LedgerTable';

const VIEWS = ['eachMovement', 'byItem'] as const;
const TURNOVER_FIELDS = ['opening', 'qtyIn', 'qtyOut', 'closing'] as const;

function TurnoverTable({
  period,
  onSelect,
}: {
  period: Period;
  onSelect: (itemId: string) => void;
}) {
  const t = usePharmacyStrings();
  const turnover = useApiQuery(stockApi.getTurnover, period);
  const columns: TableColumn<ItemTurnover>[] = [
    {
      title: t('item'),
      flex: 2,
      render: (row) => <TitleBlock title={formatItemLabel(row.item)} />,
    },
    ...TURNOVER_FIELDS.map((field) => ({
      title: t(field),
      alignRight: true,
      render: (row: ItemTurnover) => formatQuantity(row[field], row.item.unit),
    })),
  ];
  return (
    <QueryTable
      query={turnover}
      columns={columns}
      getKey={(row) => row.itemId}
      empty={{ icon: 'repeat', text: t('noMovements') }}
      onPress={(row) => onSelect(row.itemId)}
    />
  );
}

export function MovementsTab() {
  const t = usePharmacyStrings();
  const { today, isAllowed } = useStaffSession();
  const items = useCatalog().catalog.data?.items ?? [];
  const [period, setPeriod] = useState({ from: shiftDay(today, -29), to: today });
  const [view, setView] = useState<(typeof VIEWS)[number]>('eachMovement');
  const [type, setType] = useRouteChoice('type', STOCK_MOVE_TYPES);
  const [itemId, setItemId] = useRouteParam('itemId');
  const filters = { ...period, type, itemId };
  const exportAction = useExport(exportApi.movements, filters, t('movements'));

  function showItemMovements(id: string) {
    setItemId(id);
    setView('eachMovement');
  }

  return (
    <Card flex={1}>
      <Row wrap justify="space-between">
        <PeriodPicker period={period} maxDayCount={MAX_MOVEMENT_PERIOD_DAYS} onChange={setPeriod} />
        <ChipGroup
          label={t('movements')}
          options={toOptions(VIEWS, t)}
          value={view}
          onChange={setView}
        />
      </Row>
      {view === 'byItem' ? (
        <TurnoverTable period={period} onSelect={showItemMovements} />
      ) : (
        <>
          <FieldRow gap="sm">
            <SelectField
              basis={140}
              hideLabel
              label={t('item')}
              options={[
                { value: '', label: t('allItems') },
                ...items.map((item) => ({ value: item.id, label: formatItemLabel(item) })),
              ]}
              value={itemId ?? ''}
              onChange={setItemId}
            />
            <SelectField
              basis={140}
              hideLabel
              label={t('movementType')}
              options={[{ value: '', label: t('allTypes') }, ...toOptions(STOCK_MOVE_TYPES, t)]}
              value={type ?? ''}
              onChange={setType}
            />
            {isAllowed('manageStock') && <Button {...exportAction} />}
          </FieldRow>
          <LedgerTable filters={filters} />
        </>
      )}
    </Card>
  );
}
