import type { ItemKind } from '@loquat/domain/pharmacy/item.api';
import type { Generated, GeneratedAlways } from 'kysely';
import type { ClinicRow, Instant } from '../../db/columns';

export interface ItemTable extends ClinicRow {
  name: string;
  searchText: string;
  kind: ItemKind;
  unit: string;
  price: string;
  reorderLevel: string;
  strength: Generated<string>;
  maker: Generated<string>;
  packName: string | null;
  packSize: string | null;
  maxDose: string | null;
  herbGroup: string | null;
  deletedAt: Instant | null;
}

export interface BatchTable extends ClinicRow {
  itemId: string;
  batchNo: string;
  expiry: string;
  /** Maintained by the trigger on `stock_moves`. */
  qtyOnHand: GeneratedAlways<string>;
  unitCost: string;
  supplier: string;
  held: Generated<boolean>;
  receivedAt: Instant;
}

export interface StockMoveTable extends ClinicRow {
  position: GeneratedAlways<number>;
  batchId: string;
  type: 'in' | 'dispense' | 'adjust' | 'expire' | 'use' | 'return' | 'undo';
  qty: string;
  /** The prescription's id on `dispense` and `undo` movements. */
  refId: string | null;
  staffId: string;
  at: Instant;
  reason: string | null;
}

export interface PharmacyTables {
  items: ItemTable;
  batches: BatchTable;
  stockMoves: StockMoveTable;
}
