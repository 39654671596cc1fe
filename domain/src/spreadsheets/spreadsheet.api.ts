import { z } from 'zod';
import { defineEndpoints, languageInput, workbookOutput } from '../common/endpoint';
import { idField, defineTextField } from '../common/fields';
import { limitPeriod, periodInput } from '../common/period';
import { GENDERS } from '../patients/patient.api';
import { ITEM_KINDS } from '../pharmacy/item.api';
import { MAX_MOVEMENT_PERIOD_DAYS, STOCK_MOVE_TYPES } from '../pharmacy/stock.api';
import { MAX_CELL_LENGTH, MAX_ROW_COUNT } from './limits';

const localizedTextSchema = z.object({ en: z.string(), zh: z.string() });

const sourceRowSchema = z.object({
  rowNumber: z.int().min(1),
  /** The cells' text by column key. */
  cells: z.partialRecord(z.string().max(40), z.string().max(MAX_CELL_LENGTH)),
});
export type SourceRow = z.infer<typeof sourceRowSchema>;

const checkedRowSchema = sourceRowSchema.extend({
  name: z.string().nullable(),
  /** A row with a problem must be fixed or left out. */
  problems: z.array(
    z.object({ column: z.string(), message: z.string(), text: localizedTextSchema }),
  ),
  notices: z.array(localizedTextSchema),
});
export type CheckedRow = z.infer<typeof checkedRowSchema>;

/** Quantity and cost are in the item's own unit. A field that could not be read is null. */
const stockRowSchema = checkedRowSchema.extend({
  itemId: z.string().nullable(),
  isNewItem: z.boolean(),
  kind: z.enum(ITEM_KINDS).nullable(),
  unit: z.string().nullable(),
  price: z.string().nullable(),
  batchNo: z.string().nullable(),
  expiry: z.string().nullable(),
  qty: z.string().nullable(),
  unitCost: z.string().nullable(),
});
export type StockRow = z.infer<typeof stockRowSchema>;

const patientRowSchema = checkedRowSchema.extend({
  gender: z.enum(GENDERS).nullable(),
  phone: z.string().nullable(),
  birthDate: z.string().nullable(),
  ageYears: z.number().nullable(),
  allergies: z.string().nullable(),
  isExistingPatient: z.boolean(),
});
export type PatientRow = z.infer<typeof patientRowSchema>;

const fileInput = z.object({ file: z.instanceof(Uint8Array) });
const rowsField = z.array(sourceRowSchema).max(MAX_ROW_COUNT);
const rowsInput = z.object({ rows: rowsField });
const confirmInput = z.object({
  rows: rowsField.min(1),
  fingerprint: defineTextField(64).optional(),
});

function definePreviewOutput<Row extends z.ZodType>(row: Row) {
  return z.object({
    rows: z.array(row),
    ignoredHeadings: z.array(z.string()),
    /** Pass it to the import, so that a later preview of this file reports `importedAt`. */
    fingerprint: z.string(),
    importedAt: z.string().nullable(),
  });
}

export const importApi = defineEndpoints({
  previewStock: {
    method: 'post',
    path: '/imports/stock/preview',
    summary: 'Read a delivery note or opening stock from .xlsx or CSV',
    access: 'manageStock',
    bodyType: 'file',
    readOnly: true,
    input: fileInput,
    output: definePreviewOutput(stockRowSchema),
  },
  checkStock: {
    method: 'post',
    path: '/imports/stock/check',
    summary: 'Check corrected stock rows',
    access: 'manageStock',
    bodyType: 'largeJson',
    readOnly: true,
    input: rowsInput,
    output: z.object({ rows: z.array(stockRowSchema) }),
  },
  importStock: {
    method: 'post',
    path: '/imports/stock',
    summary: 'Import stock rows, all or none',
    access: 'manageStock',
    bodyType: 'largeJson',
    input: confirmInput.extend({
      supplier: defineTextField(100).default(''),
      acceptExpired: z.boolean().optional(),
    }),
    output: z.object({ itemCount: z.number(), batchCount: z.number() }),
  },
  previewPatients: {
    method: 'post',
    path: '/imports/patients/preview',
    summary: 'Read patients from .xlsx or CSV',
    access: 'administerClinic',
    bodyType: 'file',
    readOnly: true,
    input: fileInput,
    output: definePreviewOutput(patientRowSchema),
  },
  checkPatients: {
    method: 'post',
    path: '/imports/patients/check',
    summary: 'Check patient rows, from a file or from contacts, against the existing patients',
    access: 'editFrontDesk',
    bodyType: 'largeJson',
    readOnly: true,
    input: rowsInput,
    output: z.object({ rows: z.array(patientRowSchema) }),
  },
  importPatients: {
    method: 'post',
    path: '/imports/patients',
    summary: 'Import patient rows, all or none',
    access: 'administerClinic',
    bodyType: 'largeJson',
    input: confirmInput,
    output: z.object({ patientCount: z.number() }),
  },
});

export const exportApi = defineEndpoints({
  inventory: {
    method: 'get',
    path: '/exports/inventory',
    summary: 'Export items and batches in the format that the stock import reads',
    access: 'manageStock',
    input: languageInput,
    output: workbookOutput,
  },
  expiry: {
    method: 'get',
    path: '/exports/expiry',
    summary: 'Export the expiry forecast',
    access: 'manageStock',
    input: languageInput,
    output: workbookOutput,
  },
  movements: {
    method: 'get',
    path: '/exports/movements',
    summary: 'Export up to 50,000 stock movements of a period',
    access: 'manageStock',
    input: periodInput
      .extend({
        ...languageInput.shape,
        itemId: idField.optional(),
        type: z.enum(STOCK_MOVE_TYPES).optional(),
      })
      .superRefine(limitPeriod(MAX_MOVEMENT_PERIOD_DAYS)),
    output: workbookOutput,
  },
  patients: {
    method: 'get',
    path: '/exports/patients',
    summary: 'Export the patients in the format that the patient import reads',
    access: 'administerClinic',
    input: languageInput,
    output: workbookOutput,
  },
});
