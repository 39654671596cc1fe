import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { stockApi } from '@loquat/domain/pharmacy/stock.api';
import { defineRoute } from '../../shared/route';
import { searchBatchesInStock, selectBatches, selectRecentSuppliers } from './batch.model';
import { listBatchChanges, listRecipients, updateBatch } from './batch.service';
import { receiveDelivery } from './delivery.service';
import { getExpiryForecast, getReorderList } from './forecast.service';
import { findItemWithStock, searchInventory } from './inventory.model';
import { createItem, deleteItem, getCatalog, updateItem } from './item.service';
import { selectLedger, selectMonthlyWriteOffs, selectTurnover } from './ledger.model';
import { recordItemUse, removeFromBatch, writeOffExpiredBatches } from './stockRemoval.service';
import { adjustBatch, postStocktake } from './stocktake.service';

export const pharmacyRoutes = [
  defineRoute(itemApi.list, searchInventory),
  defineRoute(itemApi.getCatalog, getCatalog),
  defineRoute(itemApi.get, findItemWithStock),
  defineRoute(itemApi.create, createItem),
  defineRoute(itemApi.update, updateItem),
  defineRoute(itemApi.delete, deleteItem),
  defineRoute(batchApi.list, selectBatches),
  defineRoute(batchApi.listInStock, searchBatchesInStock),
  defineRoute(batchApi.listSuppliers, selectRecentSuppliers),
  defineRoute(batchApi.receive, receiveDelivery),
  defineRoute(batchApi.update, updateBatch),
  defineRoute(batchApi.listChanges, listBatchChanges),
  defineRoute(batchApi.listRecipients, listRecipients),
  defineRoute(stockApi.listMoves, selectLedger),
  defineRoute(stockApi.removeFromBatch, removeFromBatch),
  defineRoute(stockApi.useItem, recordItemUse),
  defineRoute(stockApi.writeOffExpired, writeOffExpiredBatches),
  defineRoute(stockApi.adjust, adjustBatch),
  defineRoute(stockApi.postStocktake, postStocktake),
  defineRoute(stockApi.getTurnover, selectTurnover),
  defineRoute(stockApi.getExpiry, getExpiryForecast),
  defineRoute(stockApi.listWriteOffs, selectMonthlyWriteOffs),
  defineRoute(stockApi.getReorderList, getReorderList),
];
