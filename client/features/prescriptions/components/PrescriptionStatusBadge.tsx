import type { Prescription } from '@loquat/domain/prescriptions/prescription.schema';
import { Badge } from '@/components/ui';
import { usePrescriptionStrings } from '../locales';

const STATUS_TONES = { pending: 'warning', dispensed: 'success', cancelled: 'neutral' } as const;

export function PrescriptionStatusBadge({
  prescription: { status, sentBack },
}: {
  prescription: Prescription;
}) {
  const t = usePrescriptionStrings();
  return <Badge tone={STATUS_TONES[status]} label={t(sentBack ? 'sentBack' : status)} />;
}
