import { visitApi } from '@loquat/domain/visits/visit.api';
import { POLL_INTERVAL_MS, useApiPages, useApiQuery } from '@/shared/api/useApiQuery';

const VISIT_PAGE_SIZE = 24;

export function useVisit(id: string) {
  return useApiQuery(visitApi.get, { id }, { refetchInterval: POLL_INTERVAL_MS });
}

export function usePatientVisits(patientId: string) {
  return useApiPages(visitApi.list, { patientId, limit: VISIT_PAGE_SIZE });
}
