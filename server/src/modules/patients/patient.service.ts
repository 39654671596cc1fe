import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Patient, patientApi } from '@loquat/domain/patients/patient.api';
import { incrementCounter } from '../../db/counters';
import type { ClinicContext } from '../../shared/context';
import { createFieldError, requireFound } from '../../shared/errors';
import { buildPersonSearchText } from '../../shared/searchText';
import { findPatient, insertPatient } from './patient.model';

export async function getPatient(context: ClinicContext, { id }: { id: string }): Promise<Patient> {
  return requireFound(await findPatient(context, id));
}

export async function createPatient(
  context: ClinicContext,
  input: ParsedInput<typeof patientApi.create> & { channelOpenId?: string },
): Promise<Patient> {
  if (input.birthDate && input.birthDate > context.today) {
    throw createFieldError('birthDate', 'The birth date is in the future.');
  }
  return insertPatient(context, {
    ...input,
    recordNumber: await incrementCounter(context, 'patients'),
    searchText: buildPersonSearchText(input.name),
  });
}
