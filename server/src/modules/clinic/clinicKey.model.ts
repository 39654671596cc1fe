import type { ClinicContext, DatabaseContext } from '../../shared/context';
import type { KeyPurpose } from './clinic.tables';

export async function selectClinicKey({ db, clinic }: ClinicContext, purpose: KeyPurpose) {
  const { secret } = await db
    .selectFrom('clinicKeys')
    .select('secret')
    .where('clinicId', '=', clinic.id)
    .where('purpose', '=', purpose)
    .executeTakeFirstOrThrow();
  return secret;
}

export async function upsertClinicKey(
  { db, clinic, now }: ClinicContext,
  purpose: KeyPurpose,
  secret: string,
): Promise<void> {
  const key = { secret, keyIssuedAt: now };
  await db
    .insertInto('clinicKeys')
    .values({ ...key, clinicId: clinic.id, purpose })
    .onConflict((conflict) => conflict.columns(['clinicId', 'purpose']).doUpdateSet(key))
    .execute();
}

export function findClinicByKey({ db }: DatabaseContext, purpose: KeyPurpose, secret: string) {
  return db
    .selectFrom('clinicKeys')
    .innerJoin('clinics', 'clinics.id', 'clinicKeys.clinicId')
    .selectAll('clinics')
    .where('purpose', '=', purpose)
    .where('secret', '=', secret)
    .executeTakeFirst();
}
