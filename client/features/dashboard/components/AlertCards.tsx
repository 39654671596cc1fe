import { formatQuantity } from '@loquat/domain/common/formatting';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge, Button, Card, Column, EmptyHint, ListRow, QueryView } from '@/components/ui';
import { ExpiryBadge } from '@/features/pharmacy/components/ExpiryBadge';
import { usePharmacyStrings } from '@/features/pharmacy/locales';
import { EXPIRY_HREF, LOW_STOCK_HREF, openItem } from '@/features/pharmacy/navigation';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useDashboardStrings } from '../locales';
import { useStockAlerts } from '../services/dashboard.service';

interface SummaryCardProps {
  title: string;
  count: number;
  href: string;
  emptyText: string;
  children: ReactNode;
}

/** The first rows of a list, with a link to all of it. */
export function SummaryCard({ title, count, href, emptyText, children }: SummaryCardProps) {
  const t = useDashboardStrings();
  return (
    <Card
      gap="xs"
      style={{ flexGrow: 1 }}
      title={title}
      action={
        count > 0 && (
          <Button
            variant="bare"
            label={t('seeAll', { count })}
            onPress={() => router.navigate(href)}
          />
        )
      }
    >
      {count > 0 ? <Column>{children}</Column> : <EmptyHint icon="check" text={emptyText} />}
    </Card>
  );
}

export function AlertCards() {
  const t = useDashboardStrings();
  const pharmacy = usePharmacyStrings();
  return (
    <QueryView query={useStockAlerts()}>
      {({ expiring, lowStock }) => (
        <>
          <SummaryCard
            title={t('expiryAlerts')}
            count={expiring.count}
            href={EXPIRY_HREF}
            emptyText={t('noExpiryAlerts')}
          >
            {expiring.items.map(({ id, itemId, item, batchNo, qtyOnHand, expiry }) => (
              <ListRow
                key={id}
                title={formatItemLabel(item)}
                subtitle={joinDetails(
                  pharmacy('batchNamed', { batchNo }),
                  formatQuantity(qtyOnHand, item.unit),
                )}
                onPress={() => openItem(itemId)}
              >
                <ExpiryBadge expiry={expiry} hideDate />
              </ListRow>
            ))}
          </SummaryCard>
          <SummaryCard
            title={t('stockAlerts')}
            count={lowStock.count}
            href={LOW_STOCK_HREF}
            emptyText={t('noStockAlerts')}
          >
            {lowStock.items.map((item) => (
              <ListRow
                key={item.id}
                title={formatItemLabel(item)}
                subtitle={t('reorderAt', {
                  quantity: formatQuantity(item.reorderLevel, item.unit),
                })}
                onPress={() => openItem(item.id)}
              >
                {item.usableQty === '0' ? (
                  <Badge tone="error" label={pharmacy('outOfStock')} />
                ) : (
                  <Badge
                    tone="warning"
                    label={t('left', { quantity: formatQuantity(item.usableQty, item.unit) })}
                  />
                )}
              </ListRow>
            ))}
          </SummaryCard>
        </>
      )}
    </QueryView>
  );
}
