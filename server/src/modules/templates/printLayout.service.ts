import { formatMoney } from '@loquat/domain/common/formatting';
import { localizeTexts, type Language } from '@loquat/domain/common/language';
import { formatAge } from '@loquat/domain/patients/age';
import type { PatientSummary } from '@loquat/domain/patients/patient.api';
import type { ClinicContext } from '../../shared/context';
import { renderTemplate } from '../../shared/templates/renderTemplate';
import { PRINT_TEXTS } from './locales';
import { getTemplateFields } from './template.service';

interface HeaderField {
  label: string;
  value: string | number;
  /** Columns of the four-column header. */
  span?: number;
}

export interface PrintInput {
  id: string;
  language: Language;
}

export type PrintLayout = Awaited<ReturnType<typeof loadPrintLayout>>;

/** What every printed document shares: the template, the wording and the page frame. */
export async function loadPrintLayout(
  context: ClinicContext,
  language: Language,
  templateId?: string,
) {
  const { clinic } = context;
  const template = await getTemplateFields(context, templateId);
  const texts = localizeTexts(PRINT_TEXTS, language);

  function buildPatientFields(patient: PatientSummary | null, date: string): HeaderField[] {
    const age = patient?.birthDate ? formatAge(patient.birthDate, date, language) : '';
    return [
      { label: texts.name, value: patient?.name ?? '', span: 2 },
      { label: texts.gender, value: texts[patient?.gender ?? 'unknown'] },
      { label: texts.age, value: age },
      { label: texts.recordNumber, value: patient?.recordNumber ?? '' },
      { label: texts.date, value: date },
      { label: texts.department, value: template.department, span: 2 },
    ];
  }

  /** Each sheet is one page, whose body is rendered by `<bodyTemplate>.hbs`. */
  function renderSheets(bodyTemplate: string, sheets: { title: string; header: HeaderField[] }[]) {
    return renderTemplate('printLayout', {
      language,
      template,
      clinicName: clinic.name,
      sheets: sheets.map((sheet) => ({
        ...sheet,
        bodyHtml: renderTemplate(bodyTemplate, { ...sheet, texts }),
      })),
    });
  }

  const formatAmount = (amount: string) => formatMoney(amount, clinic.currency);
  return { language, template, texts, buildPatientFields, renderSheets, formatAmount };
}
