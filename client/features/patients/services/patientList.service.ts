import type { Page } from '@loquat/domain/common/endpoint';
import { normalizeSearchTerm } from '@loquat/domain/common/search';
import { patientApi, type Patient } from '@loquat/domain/patients/patient.api';
import type { InfiniteData } from '@tanstack/react-query';
import { toLoadedQuery } from '@/components/ui';
import { queryClient } from '@/shared/api/queryClient';
import { useApiPages } from '@/shared/api/useApiQuery';
import { useIsOffline } from '@/shared/offline/connectivity';

function searchCachedPatients(query: string): Patient[] {
  const term = normalizeSearchTerm(query);
  const matches = queryClient
    .getQueriesData<InfiniteData<Page<Patient>>>({ queryKey: [patientApi.list.path, {}, 'pages'] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter(({ name, phone, recordNumber }) =>
      [name, phone ?? '', `#${recordNumber}`].some((text) =>
        normalizeSearchTerm(text).includes(term),
      ),
    );
  return [...new Map(matches.map((patient) => [patient.id, patient])).values()];
}

/** Offline, a new search looks through the patients that this device has already loaded. */
export function usePatientList(q: string) {
  const isOffline = useIsOffline();
  const query = useApiPages(patientApi.list, { q }, { keepPrevious: true });
  const cachedMatches = isOffline && !query.data ? searchCachedPatients(q) : [];
  return cachedMatches.length > 0 ? toLoadedQuery(cachedMatches) : query;
}
