import { Decimal } from '@loquat/domain/common/decimal';
import { quantityField } from '@loquat/domain/common/fields';
import { formatQuantity } from '@loquat/domain/common/formatting';
import { batchApi, type Batch } from '@loquat/domain/pharmacy/batch.api';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { stockApi } from '@loquat/domain/pharmacy/stock.api';
import { useState } from 'react';
import {
  Badge,
  Card,
  FailureNotice,
  FieldRow,
  FormText,
  getId,
  Notice,
  QueryTable,
  Row,
  SearchField,
  SubmitButton,
  TextField,
  TitleBlock,
  type TableColumn,
} from '@/components/ui';
import { POLL_INTERVAL_MS, useApiPages } from '@/shared/api/useApiQuery';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStoredState } from '@/shared/offline/useStoredState';
import { showToast } from '@/shared/toast';
import { usePharmacyStrings } from '../locales';

interface CountEntry {
  /** The books' quantity when counting this batch began. */
  expected: string;
  packSize: string;
  packs: string;
  units: string;
}

/** Undefined while the entry is not a valid quantity. */
function calculateCounted({ packs, units, packSize }: CountEntry): string | undefined {
  const [packCount, unitCount] = [packs, units].map(
    (text) => quantityField.safeParse(text || '0').data,
  );
  return packCount && unitCount && new Decimal(packCount).times(packSize).plus(unitCount).toFixed();
}

function DifferenceBadge({ entry, unit }: { entry: CountEntry; unit: string }) {
  const t = usePharmacyStrings();
  const counted = calculateCounted(entry);
  if (!counted) return <Badge tone="error" label={t('notANumber')} />;
  const difference = new Decimal(counted).minus(entry.expected);
  return (
    <Badge
      tone={difference.isZero() ? 'success' : 'warning'}
      label={`${difference.gt(0) ? '+' : ''}${formatQuantity(difference, unit)}`}
    />
  );
}

export function StocktakeTab() {
  const t = usePharmacyStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const [q, setQ] = useState('');
  const [entries, storeEntries] = useStoredState<Record<string, CountEntry>>('stocktake');
  const [movedBatches, setMovedBatches] = useState<Batch[]>([]);
  const batches = useApiPages(
    batchApi.listInStock,
    { q },
    { keepPrevious: true, refetchInterval: POLL_INTERVAL_MS },
  );

  const counts = Object.entries(entries ?? {}).map(([batchId, entry]) => ({
    batchId,
    expected: entry.expected,
    counted: calculateCounted(entry) ?? '',
  }));
  const form = useApiForm(stockApi.postStocktake, {
    defaultValues: { reason: '' },
    externalValues: { counts },
    onSuccess: (result) => {
      storeEntries(null);
      setMovedBatches(result.movedBatches);
      showToast(t('countsPosted', { count: result.postedCount }));
    },
  });

  /** A blank count is not zero: it removes the batch from the stocktake. */
  function enterCount({ id, qtyOnHand, item }: Batch, field: 'packs' | 'units', text: string) {
    const { [id]: previous, ...others } = entries ?? {};
    const entry = {
      expected: qtyOnHand,
      packSize: item.packSize ?? '0',
      packs: '',
      units: '',
      ...previous,
      [field]: text.trim(),
    };
    storeEntries(entry.packs || entry.units ? { ...others, [id]: entry } : others);
  }

  const renderInput = (batch: Batch, field: 'packs' | 'units', unit: string) => (
    <TextField
      width={116}
      hideLabel
      inputMode="decimal"
      maxLength={12}
      label={t('countedOf', { unit, batchNo: batch.batchNo })}
      suffix={unit}
      value={entries?.[batch.id]?.[field] ?? ''}
      onChangeText={(text) => enterCount(batch, field, text)}
    />
  );

  const columns: TableColumn<Batch>[] = [
    {
      title: t('itemAndBatch'),
      flex: 2,
      render: (batch) => (
        <TitleBlock
          title={formatItemLabel(batch.item)}
          subtitle={joinDetails(batch.batchNo, formatDay(batch.expiry))}
        />
      ),
    },
    {
      title: t('onBooks'),
      alignRight: true,
      render: (batch) => formatQuantity(batch.qtyOnHand, batch.item.unit),
    },
    {
      title: t('counted'),
      width: 240,
      alignRight: true,
      render: (batch) => (
        <Row>
          {batch.item.packName && renderInput(batch, 'packs', batch.item.packName)}
          {renderInput(batch, 'units', batch.item.unit)}
        </Row>
      ),
    },
    {
      title: t('difference'),
      alignRight: true,
      render: (batch) => {
        const entry = entries?.[batch.id];
        if (entry) return <DifferenceBadge entry={entry} unit={batch.item.unit} />;
        return movedBatches.some(({ id }) => id === batch.id) ? (
          <Badge tone="error" label={t('countAgain')} />
        ) : (
          '–'
        );
      },
    },
  ];

  return (
    <Card flex={1}>
      <SearchField label={t('searchBatches')} value={q} onChangeText={setQ} />
      {movedBatches.length > 0 && (
        <Notice
          tone="warning"
          text={t('movedBatches', {
            batches: joinDetails(
              ...movedBatches.map(({ item, batchNo }) => `${item.name} ${batchNo}`),
            ),
          })}
        />
      )}
      <QueryTable
        query={batches}
        columns={columns}
        getKey={getId}
        empty={{ icon: 'clipboard', text: t('nothingToCount') }}
      />
      <FailureNotice error={form.error} />
      {counts.length > 0 && (
        <FieldRow>
          <FormText
            basis={140}
            hideLabel
            control={form.control}
            name="reason"
            label={common('reason')}
            placeholder={common('reason')}
          />
          <SubmitButton
            form={form}
            label={t('postCounts', { count: counts.length })}
            disabled={counts.some(({ counted }) => !counted)}
          />
        </FieldRow>
      )}
    </Card>
  );
}
