import type { BatchChange } from '@loquat/domain/pharmacy/batch.api';
import type { HerbGroup } from '@loquat/domain/pharmacy/herbGroups';
import type { ItemKind } from '@loquat/domain/pharmacy/item.api';
import type { StockMoveType } from '@loquat/domain/pharmacy/stock.api';
import type { Generated, GeneratedAlways } from 'kysely';
import type { ClinicRow, Instant, Json } from '../../db/columns';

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
  herbGroup: HerbGroup | null;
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
  holdReason: Generated<string>;
  receivedAt: Instant;
}

export interface StockMoveTable extends ClinicRow {
  position: GeneratedAlways<number>;
  batchId: string;
  itemId: string;
  type: StockMoveType;
  /** Distinguishes a write-off from a count among `adjust` movements. */
  writeOff: Generated<boolean>;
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
  batchChanges: ClinicRow & {
    batchId: string;
    staffId: string;
    at: Instant;
    reason: string;
    before: Json<BatchChange['before']>;
    after: Json<BatchChange['after']>;
  };
  stockMoves: StockMoveTable;
}
