import { isActiveDoctor } from '@loquat/domain/staff/permissions';
import { staffApi } from '@loquat/domain/staff/staff.api';
import { SLOW_POLL_INTERVAL_MS, useApiQuery } from '@/shared/api/useApiQuery';

export function useStaffList() {
  return useApiQuery(staffApi.list, {}, { refetchInterval: SLOW_POLL_INTERVAL_MS });
}

/** Undefined while the list loads. */
export function useDoctors() {
  return useStaffList().data?.items.filter(isActiveDoctor);
}
