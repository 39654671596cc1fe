import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { defineRoute } from '../../shared/route';
import { selectBatches } from './batch.model';
import { receiveDelivery } from './delivery.service';
import { searchInventory } from './item.model';
import { createItem, getCatalog, getItem } from './item.service';

export const pharmacyRoutes = [
  defineRoute(itemApi.list, searchInventory),
  defineRoute(itemApi.getCatalog, getCatalog),
  defineRoute(itemApi.get, getItem),
  defineRoute(itemApi.create, createItem),
  defineRoute(batchApi.list, selectBatches),
  defineRoute(batchApi.receive, receiveDelivery),
];
