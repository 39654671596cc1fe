import { toClinicTime } from '@loquat/domain/clinic/clinicDay';
import { formatQuantity } from '@loquat/domain/common/formatting';
import { RECORD_LABELS } from '@loquat/domain/templates/recordFields';
import { listRecordEntries, toRecordTexts } from '@loquat/domain/visits/record';
import { formatVitals } from '@loquat/domain/visits/vitals';
import type { ClinicContext } from '../../shared/context';
import { formatPrintedLine } from '../prescriptions/prescriptionSheet.service';
import { loadPrintLayout, type PrintInput } from '../templates/printLayout.service';
import { getVisit } from './visit.service';
import { selectVisitTotal } from './visitTotal.model';

export async function renderRecord(context: ClinicContext, { id, language }: PrintInput) {
  const visit = await getVisit(context, id);
  const layout = await loadPrintLayout(context, language);
  const { texts, template } = layout;

  const sheet = {
    title: texts.recordTitle,
    header: [
      ...layout.buildPatientFields(visit.patient, visit.date),
      { label: texts.allergies, value: visit.patient.allergies, span: 4 },
    ],
    doctorName: visit.doctorName,
    entries: [
      ...listRecordEntries(toRecordTexts(visit)).map(({ field, text }) => ({
        label: RECORD_LABELS[field === 'diagnosis' ? template.diagnosisLabel : field][language],
        text,
      })),
      { label: texts.vitals, text: formatVitals(visit.vitals, language) },
      {
        label: texts.services,
        text: visit.charges.map(({ title, qty }) => `${title} × ${qty}`).join(', '),
      },
    ].filter((entry) => entry.text),
    prescriptions: visit.prescriptions.map((prescription) => ({
      ...prescription,
      isHerbal: prescription.type === 'herbal',
      isCancelled: prescription.status === 'cancelled',
      lines: prescription.lines.map((line) => formatPrintedLine(line, language)),
    })),
    addenda: visit.addenda.map((addendum) => ({
      ...addendum,
      ...toClinicTime(addendum.createdAt, context.clinic.timeZone),
    })),
  };
  return layout.renderSheets('recordSheet', [sheet]);
}

export async function renderBill(context: ClinicContext, { id, language }: PrintInput) {
  const visit = await getVisit(context, id);
  const { total } = await selectVisitTotal(context, id);
  const layout = await loadPrintLayout(context, language);

  const charges = visit.charges.map((charge) => ({
    ...charge,
    label: charge.title,
    quantity: formatQuantity(charge.qty),
  }));
  const medicines = visit.prescriptions
    .filter((prescription) => prescription.status !== 'cancelled')
    .flatMap((prescription) => prescription.lines)
    .map((line) => ({ ...line, ...formatPrintedLine(line, language) }));

  const sheet = {
    title: layout.texts.billTitle,
    header: layout.buildPatientFields(visit.patient, visit.date),
    rows: [...charges, ...medicines].map(({ label, quantity, price, amount }) => ({
      label,
      quantity,
      price: layout.formatAmount(price),
      amount: layout.formatAmount(amount),
    })),
    total: layout.formatAmount(total),
  };
  return layout.renderSheets('billSheet', [sheet]);
}
