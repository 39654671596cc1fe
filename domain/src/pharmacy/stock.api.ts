import { z } from 'zod';
import {
  defineEndpoints,
  emptyInput,
  defineListOutput,
  pageInput,
  definePageOutput,
} from '../common/endpoint';
import {
  dayField,
  idField,
  positiveQuantityField,
  quantityField,
  reasonField,
  defineTextField,
} from '../common/fields';
import { limitPeriod, periodInput } from '../common/period';
import { batchSchema, itemLabelSchema } from './batch.api';
import { itemSchema } from './item.api';

export const STOCK_MOVE_TYPES = [
  'in',
  'dispense',
  'use',
  'adjust',
  'expire',
  'return',
  'undo',
] as const;
export type StockMoveType = (typeof STOCK_MOVE_TYPES)[number];

export const MAX_MOVEMENT_PERIOD_DAYS = 366;

const stockMoveSchema = z.object({
  id: z.string(),
  batchId: z.string(),
  itemId: z.string(),
  type: z.enum(STOCK_MOVE_TYPES),
  qty: z.string(),
  refId: z.string().nullable(),
  staffId: z.string(),
  at: z.string(),
  reason: z.string().nullable(),
});

const ledgerEntrySchema = stockMoveSchema.extend({
  batchNo: z.string(),
  staffName: z.string(),
  item: itemLabelSchema,
  /** The item's stock on hand after this movement. Null unless the list is of one item. */
  balance: z.string().nullable(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

const itemTurnoverSchema = z.object({
  itemId: z.string(),
  item: itemLabelSchema,
  opening: z.string(),
  qtyIn: z.string(),
  qtyOut: z.string(),
  closing: z.string(),
});
export type ItemTurnover = z.infer<typeof itemTurnoverSchema>;

const expiryRowSchema = batchSchema.extend({
  unusedQty: z.string(),
  usedUpOn: z.string().nullable(),
  /** The cost of the whole batch, and of its unused part. Absent for roles without costs. */
  cost: z.string().optional(),
  costAtRisk: z.string().optional(),
});
export type ExpiryRow = z.infer<typeof expiryRowSchema>;

const reorderRowSchema = itemSchema.extend({
  dailyUse: z.string(),
  countedQty: z.string(),
  daysOfCover: z.number().nullable(),
  suggestedQty: z.string(),
});
export type ReorderRow = z.infer<typeof reorderRowSchema>;

/** `expected` is the quantity that was on the books when the count was made. */
const countInput = z.object({ batchId: idField, expected: quantityField, counted: quantityField });

export const stockApi = defineEndpoints({
  listMoves: {
    method: 'get',
    path: '/stock-moves',
    summary: 'List stock movements, newest first',
    access: 'readClinic',
    input: pageInput.extend({
      itemId: idField.optional(),
      type: z.enum(STOCK_MOVE_TYPES).optional(),
      from: dayField.optional(),
      to: dayField.optional(),
    }),
    output: definePageOutput(ledgerEntrySchema),
  },
  removeFromBatch: {
    method: 'post',
    path: '/stock-moves',
    summary: 'Write off, use or return part of a batch. An unexpired write-off is an `adjust`',
    access: 'manageStock',
    input: z.object({
      batchId: idField,
      type: z.enum(['expire', 'use', 'return']),
      qty: positiveQuantityField,
      reason: defineTextField(500).optional(),
    }),
    output: stockMoveSchema,
  },
  useItem: {
    method: 'post',
    path: '/stock/use',
    summary: 'Record use in the clinic, earliest expiry first',
    access: 'manageStock',
    input: z.object({
      itemId: idField,
      qty: positiveQuantityField,
      reason: defineTextField(500).optional(),
    }),
    output: defineListOutput(
      z.object({ batchId: z.string(), batchNo: z.string(), qty: z.string() }),
    ),
  },
  writeOffExpired: {
    method: 'post',
    path: '/stock/write-off-expired',
    summary: 'Write off every expired batch',
    access: 'manageStock',
    input: emptyInput,
    output: defineListOutput(stockMoveSchema),
  },
  adjust: {
    method: 'post',
    path: '/stock/adjust',
    summary: "Post one batch's count. Refuses if the batch has moved since it was counted",
    access: 'manageStock',
    input: countInput.extend({ reason: reasonField }),
    output: batchSchema,
  },
  postStocktake: {
    method: 'post',
    path: '/stock/stocktake',
    summary: 'Post many counts, and return the batches that moved and must be counted again',
    access: 'manageStock',
    input: z.object({ reason: reasonField, counts: z.array(countInput).min(1).max(5000) }),
    output: z.object({ postedCount: z.number(), movedBatches: z.array(batchSchema) }),
  },
  getTurnover: {
    method: 'get',
    path: '/stock/turnover',
    summary: 'Get opening, in, out and closing for each item in a period',
    access: 'readClinic',
    input: periodInput.superRefine(limitPeriod(MAX_MOVEMENT_PERIOD_DAYS)),
    output: defineListOutput(itemTurnoverSchema),
  },
  getExpiry: {
    method: 'get',
    path: '/stock/expiry',
    summary: 'List the batches that are expired, expiring, held or forecast to expire unused',
    access: 'readClinic',
    input: emptyInput,
    output: defineListOutput(expiryRowSchema),
  },
  listWriteOffs: {
    method: 'get',
    path: '/stock/write-offs',
    summary: 'Sum the cost of write-offs by month, for the last 12 months that have any',
    access: 'manageStock',
    input: emptyInput,
    output: defineListOutput(
      z.object({ month: z.string(), batchCount: z.number(), cost: z.string() }),
    ),
  },
  getReorderList: {
    method: 'get',
    path: '/stock/reorder',
    summary: 'List the items to order, with days of cover and a suggested quantity',
    access: 'readClinic',
    input: emptyInput,
    output: defineListOutput(reorderRowSchema),
  },
});
