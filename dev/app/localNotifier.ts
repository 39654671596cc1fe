import type { EndpointOutput } from '@loquat/domain/common/endpoint';
import type { LocalizedText } from '@loquat/domain/common/language';
import { dashboardApi } from '@loquat/domain/dashboard/dashboard.api';
import { QueryObserver } from '@tanstack/react-query';
import { callApi } from '@/shared/api/callApi';
import { getQueryKey, queryClient } from '@/shared/api/queryClient';
import { POLL_INTERVAL_MS } from '@/shared/api/useApiQuery';
import { useLanguage } from '@/shared/i18n/i18n';
import type { Notifier } from '@/shared/notifier';

type DashboardEndpoint = (typeof dashboardApi)[keyof typeof dashboardApi];

/** Calls `onIncrease` whenever the polled count grows. Returns a function that stops watching. */
function watchCount<E extends DashboardEndpoint>(
  endpoint: E,
  getCount: (data: EndpointOutput<E>) => number,
  onIncrease: () => void,
) {
  const observer = new QueryObserver(queryClient, {
    queryKey: getQueryKey(endpoint, {}),
    queryFn: () => callApi<DashboardEndpoint>(endpoint, {}),
    refetchInterval: POLL_INTERVAL_MS,
  });
  let previousCount = Infinity;
  return observer.subscribe(({ data }) => {
    if (!data) return;
    const count = getCount(data as EndpointOutput<E>);
    if (count > previousCount) onIncrease();
    previousCount = count;
  });
}

export const localNotifier: Notifier = {
  // There is no push service to register with.
  register: () => Promise.resolve(),
  onMessage(handler) {
    const createNotice = (href: string, text: LocalizedText) => () =>
      handler({ href, text: text[useLanguage.getState()] });
    const stopFunctions = [
      watchCount(
        dashboardApi.getCounts,
        (counts) => counts.requestedAppointments,
        createNotice('/appointments', { en: 'New booking request.', zh: '有新的预约申请。' }),
      ),
      watchCount(
        dashboardApi.getAlerts,
        (alerts) => alerts.lowStock.count + alerts.expiring.count,
        createNotice('/', { en: 'New stock alert.', zh: '有新的库存预警。' }),
      ),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  },
};
