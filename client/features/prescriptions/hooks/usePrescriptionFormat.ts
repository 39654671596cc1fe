import type { FormulaPrescription } from '@loquat/domain/prescriptions/formula.api';
import type { Prescription } from '@loquat/domain/prescriptions/prescription.schema';
import { joinDetails } from '@/shared/i18n/useFormat';
import { usePrescriptionStrings } from '../locales';

const SUMMARY_LINE_COUNT = 3;

type PrescriptionSize = Pick<FormulaPrescription, 'type' | 'packets'> & { lineCount: number };

export function usePrescriptionFormat() {
  const t = usePrescriptionStrings();

  /** Such as "Herbal · 7 packets". */
  function formatSize(prescription: FormulaPrescription | PrescriptionSize): string {
    const { type, packets } = prescription;
    const lineCount = 'lines' in prescription ? prescription.lines.length : prescription.lineCount;
    return joinDetails(
      t(type),
      type === 'herbal'
        ? t('packetCount', { count: packets })
        : t('itemCount', { count: lineCount }),
    );
  }

  /** The first few items. */
  function formatContents({ type, packets, lines }: FormulaPrescription): string {
    const isHerbal = type === 'herbal';
    const names = lines
      .slice(0, SUMMARY_LINE_COUNT)
      .map(({ name, dose }) => (isHerbal ? `${name} ${dose}` : name))
      .join(', ');
    const count = lines.length - SUMMARY_LINE_COUNT;
    return joinDetails(
      count > 0 ? `${names} ${t('andMore', { count })}` : names,
      isHerbal && t('packetCount', { count: packets }),
    );
  }

  function formatCancellation({ cancellation }: Prescription): string {
    if (!cancellation) return '';
    return cancellation.cause === 'staff' ? cancellation.text : t(cancellation.cause, cancellation);
  }

  return { formatSize, formatContents, formatCancellation };
}
