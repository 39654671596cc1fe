import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { getIdentityKeys } from '@loquat/domain/patients/duplicates';
import { checkPatientRow, markAsExisting } from '@loquat/domain/spreadsheets/patientRows';
import type { importApi, SourceRow } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { lockKey } from '../../db/queries';
import type { ClinicContext } from '../../shared/context';
import { selectMatchCandidates } from '../patients/patient.model';
import { createPatients } from '../patients/patient.service';
import { requireNoProblems } from './import.service';
import { recordImport } from './importedFile.model';

async function checkRows(context: ClinicContext, rows: SourceRow[]) {
  const checked = rows.map((row) => checkPatientRow(row, context.today));
  const identities = checked.map(({ patient }) => patient);
  const candidates = await selectMatchCandidates(context, identities);
  const existingKeys = new Set(candidates.flatMap(getIdentityKeys));
  return checked.map(({ row, patient }) => {
    const exists = getIdentityKeys(patient).some((key) => existingKeys.has(key));
    return { patient, row: exists ? markAsExisting(row) : row };
  });
}

export async function checkPatientImport(context: ClinicContext, { rows }: { rows: SourceRow[] }) {
  return { rows: (await checkRows(context, rows)).map(({ row }) => row) };
}

export async function importPatients(
  context: ClinicContext,
  { rows, fingerprint }: ParsedInput<typeof importApi.importPatients>,
) {
  await lockKey(context.db, `patient-import:${context.clinic.id}`);
  const checked = await checkRows(context, rows);
  requireNoProblems(checked);
  const patients = checked.map(({ patient }) => patient);
  await createPatients(context, patients);
  if (fingerprint) await recordImport(context, fingerprint);
  return { patientCount: patients.length };
}
