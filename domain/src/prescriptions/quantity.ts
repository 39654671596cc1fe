import { Decimal } from '../common/decimal';
import type { LineInput, PrescriptionInput } from './prescription.schema';

export function calculateLineQuantity(
  prescription: Pick<PrescriptionInput, 'type' | 'packets'>,
  line: Pick<LineInput, 'dose' | 'days' | 'timesPerDay'>,
): string {
  const doseCount =
    prescription.type === 'herbal' ? prescription.packets : line.timesPerDay * line.days;
  return new Decimal(line.dose).times(doseCount).toFixed();
}
