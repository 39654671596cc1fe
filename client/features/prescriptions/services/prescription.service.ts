import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import type { PrescriptionStatus } from '@loquat/domain/prescriptions/prescription.schema';
import type { visitApi } from '@loquat/domain/visits/visit.api';
import { callApi } from '@/shared/api/callApi';
import {
  FAST_POLL_INTERVAL_MS,
  POLL_INTERVAL_MS,
  useApiPages,
  useApiQuery,
} from '@/shared/api/useApiQuery';
import { useLanguage } from '@/shared/i18n/i18n';
import { printHtml } from '@/shared/platform/printHtml';
import { useAsyncAction } from '@/shared/useAsyncAction';

export function usePrescriptions(filters: { patientId: string }) {
  return useApiPages(prescriptionApi.list, filters);
}

export function useDispenseQueue(status: PrescriptionStatus) {
  const refetchInterval = status === 'pending' ? FAST_POLL_INTERVAL_MS : undefined;
  return useApiPages(prescriptionApi.listQueue, { status }, { refetchInterval });
}

export function usePrescription(id: string) {
  return useApiQuery(prescriptionApi.get, { id }, { refetchInterval: POLL_INTERVAL_MS });
}

type PrintEndpoint =
  typeof prescriptionApi.print | typeof visitApi.printRecord | typeof visitApi.printBill;

/** Returns the props of a button or menu action that prints a document. */
export function usePrintAction(endpoint: PrintEndpoint, id: string, label: string) {
  const language = useLanguage();
  const { run, isPending } = useAsyncAction(async () =>
    printHtml(await callApi(endpoint, { id, language })),
  );
  return { label, icon: 'printer', needsServer: true, busy: isPending, onPress: run } as const;
}
