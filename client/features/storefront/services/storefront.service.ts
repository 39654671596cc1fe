import { storefrontApi } from '@loquat/domain/storefront/storefront.api';
import { useApiQuery } from '@/shared/api/useApiQuery';

export function useServices() {
  return useApiQuery(storefrontApi.listServices, {});
}
