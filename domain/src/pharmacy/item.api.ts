import { z } from 'zod';
import {
  defineEndpoints,
  emptyInput,
  idInput,
  defineListOutput,
  pageInput,
  definePageOutput,
} from '../common/endpoint';
import {
  defineNullableField,
  positiveQuantityField,
  quantityField,
  defineRequiredTextField,
  searchField,
  defineTextField,
  unitPriceField,
} from '../common/fields';
import { HERB_GROUPS } from './herbGroups';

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
  herbGroup: z.enum(HERB_GROUPS).nullable(),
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

const catalogItemSchema = itemSchema.extend({
  /** What the pending prescriptions will take. */
  pendingQty: z.string(),
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const itemInput = z.object({
  name: defineRequiredTextField(100),
  kind: z.enum(ITEM_KINDS),
  unit: defineRequiredTextField(20),
  price: unitPriceField,
  reorderLevel: quantityField.optional(),
  strength: defineTextField(60).optional(),
  maker: defineTextField(100).optional(),
  packName: defineNullableField(defineRequiredTextField(20)).optional(),
  packSize: defineNullableField(positiveQuantityField).optional(),
  maxDose: defineNullableField(positiveQuantityField).optional(),
  /** Suggested from the name when omitted for a new herb. */
  herbGroup: defineNullableField(z.enum(HERB_GROUPS)).optional(),
});
export type ItemInput = z.output<typeof itemInput>;

export const itemApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/items',
    summary: 'Search the inventory',
    access: 'readClinic',
    input: pageInput.extend({
      q: searchField.optional(),
      kind: z.enum(ITEM_KINDS).optional(),
      filter: z.enum(STOCK_FILTERS).optional(),
    }),
    output: definePageOutput(itemSchema),
  },
  getCatalog: {
    method: 'get',
    path: '/items/catalog',
    summary: 'List every item with its stock, for searching on the device',
    access: 'readClinic',
    input: emptyInput,
    output: defineListOutput(catalogItemSchema),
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
    input: itemInput,
    output: itemSchema,
  },
  update: {
    method: 'patch',
    path: '/items/:id',
    summary: 'Change an item. Its unit is fixed once it has moved or been prescribed',
    access: 'manageStock',
    input: itemInput.partial().extend(idInput.shape),
    output: itemSchema,
  },
  delete: {
    method: 'delete',
    path: '/items/:id',
    summary: 'Delete an item without stock, and send back the prescriptions that name it',
    access: 'manageStock',
    input: idInput,
    output: itemSchema,
  },
});
