/** A maker's batch of one item. It may arrive in several deliveries, and a recall covers them all. */
export interface Lot {
  itemId: string;
  batchNo: string;
}

export function getLotKey({ itemId, batchNo }: Lot): string {
  return `${itemId}:${batchNo.toUpperCase()}`;
}
