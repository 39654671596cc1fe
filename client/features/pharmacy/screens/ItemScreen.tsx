import { formatQuantity } from '@loquat/domain/common/formatting';
import { batchApi, type Batch } from '@loquat/domain/pharmacy/batch.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { router, useLocalSearchParams } from 'expo-router';
import {
  Badge,
  Card,
  ChipGroup,
  Facts,
  getId,
  QueryScreen,
  QueryTable,
  Screen,
  TitleBlock,
  toOptions,
  type TableColumn,
} from '@/components/ui';
import { useApiPages, useApiQuery } from '@/shared/api/useApiQuery';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { goBack, useRouteChoice } from '@/shared/useRouteParam';
import { useBatchActionsColumn } from '../components/BatchActions';
import { ExpiryBadge } from '../components/ExpiryBadge';
import { ItemActions } from '../components/ItemActions';
import { LedgerTable } from '../components/LedgerTable';
import { usePharmacyStrings } from '../locales';

const TABS = ['batches', 'ledger'] as const;
const returnToInventory = () => goBack('/pharmacy');

export function ItemScreen() {
  const t = usePharmacyStrings();
  const { formatDay, formatMoney } = useFormat();
  const canManage = useStaffSession().isAllowed('manageStock');
  const { id } = useLocalSearchParams<{ id: string }>();
  const [tab = 'batches', setTab] = useRouteChoice('tab', TABS);
  const itemQuery = useApiQuery(itemApi.get, { id });
  const batches = useApiPages(batchApi.list, { itemId: id });
  const stockInAction = canManage && {
    label: t('stockIn'),
    onPress: () => router.navigate('/pharmacy/stock-in'),
  };

  const columns: TableColumn<Batch>[] = [
    {
      title: t('batchNo'),
      flex: 2,
      render: (batch) => (
        <TitleBlock
          title={batch.batchNo}
          subtitle={joinDetails(
            formatDay(batch.receivedAt),
            batch.supplier,
            batch.unitCost && `${formatMoney(batch.unitCost)}/${batch.item.unit}`,
          )}
        />
      ),
    },
    {
      title: t('expiry'),
      flex: 2,
      render: (batch) => (
        <>
          <ExpiryBadge expiry={batch.expiry} />
          {batch.held && <Badge tone="error" label={t('onHold', { reason: batch.holdReason })} />}
        </>
      ),
    },
    {
      title: t('onHand'),
      alignRight: true,
      render: (batch) => formatQuantity(batch.qtyOnHand, batch.item.unit),
    },
    useBatchActionsColumn(),
  ];

  return (
    <QueryScreen title={t('item')} query={itemQuery} onBack={returnToInventory}>
      {(item) => {
        const withUnit = (value: string | null) => value && formatQuantity(value, item.unit);
        return (
          <Screen
            title={formatItemLabel(item)}
            subtitle={joinDetails(
              t(item.kind),
              item.maker,
              item.herbGroup && `${t('herbGroup')}: ${item.herbGroup}`,
            )}
            onBack={returnToInventory}
            actions={
              canManage && (
                <ItemActions
                  item={item}
                  stockedBatch={batches.data?.items.find((batch) => batch.qtyOnHand !== '0')}
                />
              )
            }
          >
            <Card>
              <Facts
                facts={[
                  [t('usable'), withUnit(item.usableQty)],
                  [t('onHand'), withUnit(item.qtyOnHand)],
                  [t('reorderLevel'), withUnit(item.reorderLevel)],
                  [t('price'), `${formatMoney(item.price)}/${item.unit}`],
                  [t('packName'), item.packName && `${withUnit(item.packSize)}/${item.packName}`],
                  [t('maxDose'), withUnit(item.maxDose)],
                ]}
              />
            </Card>
            <ChipGroup
              isTabs
              label={item.name}
              options={toOptions(TABS, t)}
              value={tab}
              onChange={setTab}
            />
            <Card flex={1}>
              {tab === 'ledger' ? (
                <LedgerTable filters={{ itemId: id }} />
              ) : (
                <QueryTable
                  query={batches}
                  columns={columns}
                  getKey={getId}
                  empty={{ icon: 'package', text: t('noBatches'), action: stockInAction }}
                />
              )}
            </Card>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
