import { Decimal } from '@loquat/domain/common/decimal';
import { formatQuantity } from '@loquat/domain/common/formatting';
import {
  ITEM_KINDS,
  itemApi,
  STOCK_FILTERS,
  type Item,
  type ItemKind,
} from '@loquat/domain/pharmacy/item.api';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { useState } from 'react';
import {
  AppText,
  Badge,
  Button,
  Card,
  Chip,
  getId,
  QueryTable,
  Row,
  SearchField,
  TitleBlock,
  type Action,
  type TableColumn,
} from '@/components/ui';
import { useApiPages } from '@/shared/api/useApiQuery';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useRouteChoice } from '@/shared/useRouteParam';
import { usePharmacyStrings } from '../locales';
import { openItem } from '../navigation';
import { ExpiryBadge } from './ExpiryBadge';
import { ItemDialog } from './ItemDialog';

function StockLevelBadge({ item }: { item: Item }) {
  const t = usePharmacyStrings();
  if (item.usableQty === '0') return <Badge tone="error" label={t('outOfStock')} />;
  return (
    new Decimal(item.usableQty).lte(item.reorderLevel) && <Badge tone="warning" label={t('low')} />
  );
}

export function InventoryTab() {
  const t = usePharmacyStrings();
  const { formatMoney } = useFormat();
  const { isAllowed } = useStaffSession();
  const [filter, setFilter] = useRouteChoice('filter', STOCK_FILTERS);
  const [kind, setKind] = useState<ItemKind>();
  const [q, setQ] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const items = useApiPages(itemApi.list, { q, kind, filter }, { keepPrevious: true });
  const addAction: Action | false = isAllowed('manageStock') && {
    icon: 'plus',
    label: t('addItem'),
    needsServer: true,
    onPress: () => setIsAdding(true),
  };

  const columns: TableColumn<Item>[] = [
    {
      title: t('item'),
      flex: 3,
      render: (item) => (
        <TitleBlock
          title={formatItemLabel(item)}
          subtitle={joinDetails(
            t(item.kind),
            `${formatMoney(item.price)}/${item.unit}`,
            item.maker,
          )}
        />
      ),
    },
    {
      title: t('onHand'),
      flex: 2,
      alignRight: true,
      render: ({ qtyOnHand, expiredQty, unit }) => (
        <>
          <AppText>{formatQuantity(qtyOnHand, unit)}</AppText>
          {expiredQty !== '0' && (
            <AppText variant="caption" color="error">
              {t('expiredQty', { quantity: formatQuantity(expiredQty) })}
            </AppText>
          )}
        </>
      ),
    },
    {
      title: t('usable'),
      flex: 2,
      alignRight: true,
      render: (item) => (
        <>
          <AppText variant="strong">{formatQuantity(item.usableQty, item.unit)}</AppText>
          <StockLevelBadge item={item} />
        </>
      ),
    },
    {
      title: t('nearestExpiry'),
      flex: 3,
      alignRight: true,
      render: ({ nearestExpiry }) => (nearestExpiry ? <ExpiryBadge expiry={nearestExpiry} /> : '–'),
    },
  ];

  return (
    <Card flex={1}>
      <Row>
        <SearchField flex={1} label={t('searchItems')} value={q} onChangeText={setQ} />
        {addAction && <Button {...addAction} />}
      </Row>
      <Row wrap>
        {STOCK_FILTERS.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(name)}
            selected={name === filter}
            onPress={() => setFilter(name === filter ? undefined : name)}
          />
        ))}
        {ITEM_KINDS.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(name)}
            selected={name === kind}
            onPress={() => setKind(name === kind ? undefined : name)}
          />
        ))}
      </Row>
      <QueryTable
        query={items}
        columns={columns}
        getKey={getId}
        empty={{
          icon: 'package',
          text: t(q || kind || filter ? 'noMatches' : 'emptyInventory'),
          action: addAction,
        }}
        onPress={({ id }) => openItem(id)}
      />
      {isAdding && <ItemDialog onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
