import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { useMemo } from 'react';
import { SLOW_POLL_INTERVAL_MS, useApiQuery } from '@/shared/api/useApiQuery';

export function useCatalog() {
  const catalog = useApiQuery(itemApi.getCatalog, {}, { refetchInterval: SLOW_POLL_INTERVAL_MS });
  const items = catalog.data?.items;
  const itemsById = useMemo(() => new Map(items?.map((item) => [item.id, item])), [items]);
  return { catalog, itemsById };
}
