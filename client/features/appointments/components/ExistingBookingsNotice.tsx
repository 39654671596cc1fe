import { appointmentApi, isAwaited } from '@loquat/domain/appointments/appointment.api';
import type { Period } from '@loquat/domain/common/period';
import { Notice } from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useFormat } from '@/shared/i18n/useFormat';
import { useAppointmentStrings } from '../locales';

/** Names the patients who still expect a doctor who will be away during `period`. */
export function ExistingBookingsNotice({ doctorId, period }: { doctorId: string; period: Period }) {
  const t = useAppointmentStrings();
  const { formatDay } = useFormat();
  const bookings = useApiQuery(appointmentApi.list, period)
    .data?.items.filter((booking) => booking.doctorId === doctorId && isAwaited(booking))
    .map(({ patient, day, time }) => `${patient.name} (${formatDay(day, 'short')} ${time})`);
  if (!bookings?.length) return null;
  return <Notice tone="warning" text={t('stillBooked', { bookings: bookings.join(', ') })} />;
}
