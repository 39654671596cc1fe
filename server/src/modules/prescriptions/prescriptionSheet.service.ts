import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import { sumAmounts } from '@loquat/domain/common/decimal';
import { formatPhone, formatQuantity } from '@loquat/domain/common/formatting';
import type { Language } from '@loquat/domain/common/language';
import { isChild } from '@loquat/domain/patients/age';
import type { Patient } from '@loquat/domain/patients/patient.api';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { formatDirections } from '@loquat/domain/prescriptions/directions';
import type { PrescriptionLine } from '@loquat/domain/prescriptions/prescription.schema';
import { describeWarning, getDistinctWarnings } from '@loquat/domain/prescriptions/safetyWarnings';
import { RECORD_LABELS } from '@loquat/domain/templates/recordFields';
import { chunk } from 'es-toolkit';
import type { ClinicContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';
import { findPatientIncludingDeleted } from '../patients/patient.model';
import {
  loadPrintLayout,
  type PrintInput,
  type PrintLayout,
} from '../templates/printLayout.service';
import { findVisit } from '../visits/visit.model';
import { findPrescription, selectVisitPrescriptions } from './prescription.model';

const WESTERN_LINES_PER_SHEET = 5;

function buildHeader(
  layout: PrintLayout,
  patient: Patient | null,
  date: string,
  diagnosis: string,
) {
  const { texts, template, language } = layout;
  const optionalValues = {
    insuranceNumber: patient?.insuranceNumber ?? '',
    contact: patient?.address || (patient?.phone ? formatPhone(patient.phone) : ''),
  };
  return [
    ...layout.buildPatientFields(patient, date),
    { label: texts.feeType, value: texts.feeTypeChoices, span: 2 },
    { label: texts.allergies, value: patient?.allergies ?? '', span: 2 },
    ...template.headerFields.map((field) => ({
      label: texts[field],
      value: optionalValues[field],
      span: 2,
    })),
    { label: RECORD_LABELS[template.diagnosisLabel][language], value: diagnosis, span: 4 },
  ];
}

export function formatPrintedLine(line: PrescriptionLine, language: Language) {
  return {
    label: formatItemLabel(line),
    dose: formatQuantity(line.dose, line.unit),
    quantity: formatQuantity(line.qty, line.unit),
    directions: formatDirections(line, language),
    decoctionNote: line.usage,
  };
}

/** The visit's day, its ticket number and the prescription's ordinal, such as 20270108-014-1. */
async function getPrescriptionNumber(context: ClinicContext, visitId: string, id: string) {
  const { date, ticketNumber } = requireFound(await findVisit(context, visitId));
  const siblings = await selectVisitPrescriptions(context, [visitId]);
  const ordinal = siblings.findIndex((sibling) => sibling.id === id) + 1;
  return `${date.replaceAll('-', '')}-${String(ticketNumber).padStart(3, '0')}-${ordinal}`;
}

export async function renderPrescription(context: ClinicContext, { id, language }: PrintInput) {
  const prescription = requireFound(await findPrescription(context, id));
  const patient = requireFound(await findPatientIncludingDeleted(context, prescription.patient.id));
  const number = await getPrescriptionNumber(context, prescription.visitId, id);
  const layout = await loadPrintLayout(context, language);
  const { texts } = layout;

  const date = getClinicDay(prescription.createdAt, context.clinic.timeZone);
  const isHerbal = prescription.type === 'herbal';
  const pages = isHerbal
    ? [prescription.lines]
    : chunk(prescription.lines, WESTERN_LINES_PER_SHEET);
  const stamps = [
    patient.birthDate && isChild(patient.birthDate, date) && texts.pediatric,
    prescription.status === 'cancelled' && texts.cancelled,
  ];

  const sheets = pages.map((lines, index) => ({
    ...prescription,
    isHerbal,
    title: isHerbal ? texts.herbalTitle : texts.westernTitle,
    number: `${texts.prescriptionNumber} ${number} (${index + 1}/${pages.length})`,
    stamps: stamps.filter(Boolean),
    header: buildHeader(layout, patient, date, prescription.diagnosis),
    lines: lines.map((line) => formatPrintedLine(line, language)),
    amount: layout.formatAmount(sumAmounts(lines.map((line) => line.amount))),
    warnings: getDistinctWarnings(prescription.warnings)
      .filter((warning) => lines.some((line) => line.itemId === warning.itemId))
      .map((warning) => `${warning.itemName}: ${describeWarning(warning)[language]}`),
  }));
  return layout.renderSheets('prescriptionSheet', sheets);
}

export async function renderBlankPrescription(
  context: ClinicContext,
  { id, language }: PrintInput,
) {
  const layout = await loadPrintLayout(context, language, id);
  return layout.renderSheets('prescriptionSheet', [
    { title: layout.texts.westernTitle, header: buildHeader(layout, null, '', '') },
  ]);
}
