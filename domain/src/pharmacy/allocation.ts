import type { Day } from '../common/days';
import { Decimal } from '../common/decimal';
import { isExpired } from './expiry';

export interface StockBatch {
  id: string;
  itemId: string;
  batchNo: string;
  expiry: Day;
  receivedAt: string;
  qtyOnHand: string;
  held: boolean;
}

export interface Demand {
  itemId: string;
  qty: string;
}

export interface Allocation extends Demand {
  picks: { batchId: string; batchNo: string; expiry: Day; qty: string }[];
  /** Batches that hold stock but are expired or on hold. */
  unusableBatches: StockBatch[];
  shortage: string;
}

/** Sums the quantities per item, in order of first appearance. */
export function mergeDemands(demands: readonly Demand[]): Demand[] {
  const totals = new Map<string, Decimal>();
  for (const { itemId, qty } of demands) {
    totals.set(itemId, new Decimal(qty).plus(totals.get(itemId) ?? 0));
  }
  return [...totals].map(([itemId, qty]) => ({ itemId, qty: qty.toFixed() }));
}

export function compareAllocationOrder(left: StockBatch, right: StockBatch): number {
  return (
    left.expiry.localeCompare(right.expiry) ||
    left.receivedAt.localeCompare(right.receivedAt) ||
    left.id.localeCompare(right.id)
  );
}

export function isUsable(batch: Pick<StockBatch, 'held' | 'expiry'>, today: Day): boolean {
  return !batch.held && !isExpired(batch.expiry, today);
}

function allocateItem(demand: Demand, batches: readonly StockBatch[], today: Day): Allocation {
  const candidates = batches
    .filter((batch) => batch.itemId === demand.itemId && new Decimal(batch.qtyOnHand).gt(0))
    .sort(compareAllocationOrder);
  const picks: Allocation['picks'] = [];
  const unusableBatches: StockBatch[] = [];
  let remaining = new Decimal(demand.qty);

  for (const batch of candidates) {
    if (!isUsable(batch, today)) {
      unusableBatches.push(batch);
    } else if (remaining.gt(0)) {
      const qty = Decimal.min(remaining, batch.qtyOnHand).toFixed();
      picks.push({ batchId: batch.id, batchNo: batch.batchNo, expiry: batch.expiry, qty });
      remaining = remaining.minus(qty);
    }
  }
  return { picks, unusableBatches, shortage: remaining.toFixed(), ...demand };
}

/** Plans one allocation per item, earliest expiry first. Changes nothing. */
export function allocateStock(
  demands: readonly Demand[],
  batches: readonly StockBatch[],
  today: Day,
): Allocation[] {
  return mergeDemands(demands).map((demand) => allocateItem(demand, batches, today));
}

export function hasShortage({ shortage }: Pick<Allocation, 'shortage'>): boolean {
  return shortage !== '0';
}
