import { appointmentApi } from '@loquat/domain/appointments/appointment.api';
import type { Period } from '@loquat/domain/common/period';
import { POLL_INTERVAL_MS, useApiPages, useApiQuery } from '@/shared/api/useApiQuery';

export function useAppointments(period: Period) {
  return useApiQuery(appointmentApi.list, period, { refetchInterval: POLL_INTERVAL_MS });
}

export function useAppointmentRequests() {
  return useApiPages(appointmentApi.listRequests, {}, { refetchInterval: POLL_INTERVAL_MS });
}

export function useSchedules() {
  return useApiQuery(appointmentApi.listSchedules, {});
}
