import { z } from 'zod';
import {
  defineEndpoints,
  emptyInput,
  idInput,
  listOutput,
  pageInput,
  pageOutput,
} from '../common/endpoint';
import {
  nullableField,
  positiveQuantityField,
  quantityField,
  requiredTextField,
  searchField,
  textField,
  unitPriceField,
} from '../common/fields';

export const ITEM_KINDS = ['medicine', 'herb', 'supply'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const STOCK_FILTERS = ['low', 'expiring', 'expired'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

export const itemSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  name: z.string(),
  kind: z.enum(ITEM_KINDS),
  unit: z.string(),
  price: z.string(),
  reorderLevel: z.string(),
  strength: z.string(),
  maker: z.string(),
  packName: z.string().nullable(),
  /** Units in one pack. */
  packSize: z.string().nullable(),
  /** The largest single dose, in `unit`. */
  maxDose: z.string().nullable(),
  herbGroup: z.string().nullable(),
  /** Lower-case name, pinyin and initials, for searching on the device. */
  searchText: z.string(),
  deletedAt: z.string().nullable(),
  qtyOnHand: z.string(),
  /** Excludes expired and held batches. */
  usableQty: z.string(),
  expiredQty: z.string(),
  nearestExpiry: z.string().nullable(),
});
export type Item = z.infer<typeof itemSchema>;

export const itemApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/items',
    summary: 'Search the inventory',
    access: 'readClinic',
    input: pageInput.extend({
      q: searchField.optional(),
      filter: z.enum(STOCK_FILTERS).optional(),
    }),
    output: pageOutput(itemSchema),
  },
  getCatalog: {
    method: 'get',
    path: '/items/catalog',
    summary: 'List every item with its stock, for searching on the device',
    access: 'readClinic',
    input: emptyInput,
    output: listOutput(itemSchema),
  },
  get: {
    method: 'get',
    path: '/items/:id',
    summary: 'Read an item with its stock',
    access: 'readClinic',
    input: idInput,
    output: itemSchema,
  },
  create: {
    method: 'post',
    path: '/items',
    summary: 'Add an item',
    access: 'manageStock',
    input: z.object({
      name: requiredTextField(100),
      kind: z.enum(ITEM_KINDS),
      unit: requiredTextField(20),
      price: unitPriceField,
      reorderLevel: quantityField.optional(),
      strength: textField(60).optional(),
      maker: textField(100).optional(),
      maxDose: nullableField(positiveQuantityField).optional(),
    }),
    output: itemSchema,
  },
});
