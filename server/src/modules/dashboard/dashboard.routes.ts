import { dashboardApi } from '@loquat/domain/dashboard/dashboard.api';
import { defineRoute } from '../../shared/route';
import { selectWorkCounts } from './dashboard.model';
import { getStockAlerts } from './dashboard.service';

export const dashboardRoutes = [
  defineRoute(dashboardApi.getCounts, selectWorkCounts),
  defineRoute(dashboardApi.getAlerts, getStockAlerts),
];
