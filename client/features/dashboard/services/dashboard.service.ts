import { dashboardApi } from '@loquat/domain/dashboard/dashboard.api';
import { POLL_INTERVAL_MS, SLOW_POLL_INTERVAL_MS, useApiQuery } from '@/shared/api/useApiQuery';

export function useWorkCounts() {
  return useApiQuery(dashboardApi.getCounts, {}, { refetchInterval: POLL_INTERVAL_MS });
}

export function useStockAlerts() {
  return useApiQuery(dashboardApi.getAlerts, {}, { refetchInterval: SLOW_POLL_INTERVAL_MS });
}
