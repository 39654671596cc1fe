import { ticketApi, type Ticket } from '@loquat/domain/queue/ticket.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import { router } from 'expo-router';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { FAST_POLL_INTERVAL_MS, useApiQuery } from '@/shared/api/useApiQuery';

export function useTickets() {
  return useApiQuery(ticketApi.list, {}, { refetchInterval: FAST_POLL_INTERVAL_MS });
}

/** Opens a ticket's consultation, and starts its visit first if it has none. */
export function useOpenConsultation() {
  const { run, isPending } = useApiMutation(visitApi.start);
  function openConsultation({ id, visitId }: Ticket) {
    if (visitId) router.navigate(`/consultation/${visitId}`);
    else run({ ticketId: id }, (visit) => router.navigate(`/consultation/${visit.id}`));
  }
  return { openConsultation, isPending };
}
