import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { estimateBirthDate, FUTURE_BIRTH_DATE_TEXT } from '@loquat/domain/patients/age';
import { isLikelyDuplicate, type PatientIdentity } from '@loquat/domain/patients/duplicates';
import type { Patient, patientApi, PatientInput } from '@loquat/domain/patients/patient.api';
import { incrementCounter } from '../../db/counters';
import type { ClinicContext } from '../../shared/context';
import { createFieldError, DomainError, requireFound } from '../../shared/errors';
import { buildPersonSearchText } from '../../shared/searchText';
import {
  insertPatients,
  lockPatients,
  selectMatchCandidates,
  updatePatientRow,
} from './patient.model';

type NewPatient = PatientInput & { channelOpenId?: string; birthDateEstimated?: boolean };

/** Converts `ageYears` to an estimated birth date. An exact date takes precedence. */
function resolveBirthDate<Input extends Partial<PatientInput>>(
  { today }: ClinicContext,
  { ageYears, ...input }: Input,
) {
  if (input.birthDate && input.birthDate > today) {
    throw createFieldError('birthDate', FUTURE_BIRTH_DATE_TEXT);
  }
  if (!input.birthDate && typeof ageYears === 'number') {
    return { ...input, birthDate: estimateBirthDate(ageYears, today), birthDateEstimated: true };
  }
  return input.birthDate === undefined ? input : { birthDateEstimated: false, ...input };
}

export async function createPatients(context: ClinicContext, inputs: NewPatient[]) {
  const lastRecordNumber = await incrementCounter(context, 'patients', inputs.length);
  const rows = inputs.map((input, index) => ({
    birthDateEstimated: false,
    ...resolveBirthDate(context, input),
    allergies: input.allergies ?? '',
    address: input.address ?? '',
    insuranceNumber: input.insuranceNumber ?? '',
    recordNumber: lastRecordNumber - inputs.length + index + 1,
    searchText: buildPersonSearchText(input.name),
  }));
  return insertPatients(context, rows);
}

export async function createPatient(context: ClinicContext, input: NewPatient): Promise<Patient> {
  const [patient] = await createPatients(context, [input]);
  return requireFound(patient);
}

export async function updatePatient(
  context: ClinicContext,
  { id, version, ...input }: ParsedInput<typeof patientApi.update>,
): Promise<Patient> {
  const [locked] = await lockPatients(context, [id]);
  const patient = requireFound(locked);
  if (version && version !== patient.version) throw new DomainError('PATIENT_VERSION_CONFLICT');
  return updatePatientRow(context, id, {
    ...resolveBirthDate(context, input),
    searchText: buildPersonSearchText(input.name ?? patient.name),
  });
}

export async function findPatientMatches(context: ClinicContext, identity: PatientIdentity) {
  const candidates = await selectMatchCandidates(context, [identity]);
  const duplicates = candidates.filter((patient) => isLikelyDuplicate(patient, identity));
  const relatives = candidates.filter(
    (patient) => patient.phone && patient.phone === identity.phone && !duplicates.includes(patient),
  );
  return { duplicates, relatives };
}
