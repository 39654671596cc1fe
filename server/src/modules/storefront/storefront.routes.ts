import { storefrontApi } from '@loquat/domain/storefront/storefront.api';
import { defineRoute } from '../../shared/route';
import {
  deleteService,
  getStorefront,
  listServices,
  previewStorefront,
  updateStorefront,
} from './storefront.service';
import { insertService, updateServiceRow } from './storefrontService.model';

export const storefrontRoutes = [
  defineRoute(storefrontApi.get, getStorefront),
  defineRoute(storefrontApi.update, updateStorefront),
  defineRoute(storefrontApi.preview, previewStorefront),
  defineRoute(storefrontApi.listServices, listServices),
  defineRoute(storefrontApi.createService, insertService),
  defineRoute(storefrontApi.updateService, updateServiceRow),
  defineRoute(storefrontApi.deleteService, deleteService),
];
