import type { ClinicContext } from '../../shared/context';

export async function findImportTime({ db, clinic }: ClinicContext, fingerprint: string) {
  const row = await db
    .selectFrom('importedFiles')
    .select('importedAt')
    .where('clinicId', '=', clinic.id)
    .where('fingerprint', '=', fingerprint)
    .executeTakeFirst();
  return row?.importedAt ?? null;
}

export async function recordImport({ db, clinic, now }: ClinicContext, fingerprint: string) {
  await db
    .insertInto('importedFiles')
    .values({ clinicId: clinic.id, fingerprint, importedAt: now })
    .onConflict((conflict) =>
      conflict.columns(['clinicId', 'fingerprint']).doUpdateSet({ importedAt: now }),
    )
    .execute();
}
