import { PATIENT_COLUMNS, STOCK_COLUMNS } from '@loquat/domain/spreadsheets/columns';
import { exportApi, importApi } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { defineRoute } from '../../shared/route';
import { exportExpiry, exportInventory, exportMovements, exportPatients } from './export.service';
import { createPreviewHandler } from './import.service';
import { checkPatientImport, importPatients } from './patientImport.service';
import { checkStockImport, importStock } from './stockImport.service';

export const spreadsheetRoutes = [
  defineRoute(importApi.previewStock, createPreviewHandler(STOCK_COLUMNS, checkStockImport)),
  defineRoute(importApi.checkStock, checkStockImport),
  defineRoute(importApi.importStock, importStock),
  defineRoute(importApi.previewPatients, createPreviewHandler(PATIENT_COLUMNS, checkPatientImport)),
  defineRoute(importApi.checkPatients, checkPatientImport),
  defineRoute(importApi.importPatients, importPatients),
  defineRoute(exportApi.inventory, exportInventory),
  defineRoute(exportApi.expiry, exportExpiry),
  defineRoute(exportApi.movements, exportMovements),
  defineRoute(exportApi.patients, exportPatients),
];
