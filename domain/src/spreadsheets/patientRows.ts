import { readDateText } from '../common/dateText';
import type { Day } from '../common/days';
import { FUTURE_BIRTH_DATE_TEXT } from '../patients/age';
import { GENDERS, patientInput, type Gender } from '../patients/patient.api';
import type { PatientColumn } from './columns';
import { createRowReader, type RowReader } from './rowReader';
import type { PatientRow, SourceRow } from './spreadsheet.api';

const GENDER_PATTERNS: Record<Gender, RegExp> = {
  male: /^(m|male|man|男性?)$/i,
  female: /^(f|female|woman|女性?)$/i,
  unknown: /^(|unknown|other|未知|不详|其他)$/i,
};

const TEXTS = {
  gender: { en: 'Write Male or Female, or leave it blank.', zh: '请填写男或女，或留空。' },
  monthOnly: {
    en: 'The day is missing. Give the full date, or the age.',
    zh: '缺少日期，请填写完整出生日期或改填年龄。',
  },
  existing: { en: 'Already a patient here.', zh: '该患者已存在。' },
};

function readBirthDate(reader: RowReader<PatientColumn>, today: Day): Day | null {
  const text = reader.getText('birthDate');
  if (!text) return null;
  const reading = readDateText(text);
  if ('problem' in reading) return reader.addProblem('birthDate', reading.problem);
  if (reading.firstDay !== reading.lastDay) return reader.addProblem('birthDate', TEXTS.monthOnly);
  if (reading.firstDay > today) return reader.addProblem('birthDate', FUTURE_BIRTH_DATE_TEXT);
  return reading.firstDay;
}

export function checkPatientRow(source: SourceRow, today: Day) {
  const { shape } = patientInput;
  const reader = createRowReader<PatientColumn>(source);
  const ageText = reader.getText('ageYears').replace(/周?岁$|\s?(years?|y)$/i, '');
  // An export that held the phone as a float ends it with ".0".
  const phoneText = reader.getText('phone').replace(/^(\d{10,})\.0+$/, '$1');
  const fields = {
    name: reader.readCell('name', shape.name),
    gender:
      GENDERS.find((gender) => GENDER_PATTERNS[gender].test(reader.getText('gender'))) ??
      reader.addProblem('gender', TEXTS.gender),
    phone: reader.readCell('phone', shape.phone, phoneText) ?? null,
    birthDate: readBirthDate(reader, today),
    ageYears: reader.getText('birthDate')
      ? null
      : (reader.readCell('ageYears', shape.ageYears, ageText) ?? null),
    allergies: reader.readCell('allergies', shape.allergies) ?? '',
  };
  const patient = {
    ...fields,
    name: fields.name ?? '',
    gender: fields.gender ?? 'unknown',
    birthDateEstimated: /^(y|yes|true|是)$/i.test(reader.getText('birthDateEstimated')),
    address: reader.readOptionalCell('address', shape.address),
    insuranceNumber: reader.readOptionalCell('insuranceNumber', shape.insuranceNumber),
  };
  const { problems, notices } = reader;
  const row: PatientRow = { ...source, ...fields, problems, notices, isExistingPatient: false };
  return { row, patient };
}

export function markAsExisting(row: PatientRow): PatientRow {
  const problem = { column: 'name', text: TEXTS.existing, message: TEXTS.existing.en };
  return { ...row, isExistingPatient: true, problems: [...row.problems, problem] };
}
