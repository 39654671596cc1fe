import type { Storefront } from '@loquat/domain/storefront/storefront.api';
import type { ClinicContext } from '../../shared/context';

export type StorefrontProfile = Omit<Storefront, 'link'>;

export async function selectStorefront({ db, clinic }: ClinicContext): Promise<StorefrontProfile> {
  const row = await db
    .selectFrom('storefronts')
    .select(['introduction', 'phone', 'published'])
    .where('clinicId', '=', clinic.id)
    .executeTakeFirst();
  return row ?? { introduction: '', phone: null, published: false };
}

export async function upsertStorefront(
  { db, clinic }: ClinicContext,
  changes: Partial<StorefrontProfile>,
): Promise<void> {
  const row = { ...changes, clinicId: clinic.id };
  await db
    .insertInto('storefronts')
    .values(row)
    .onConflict((conflict) => conflict.column('clinicId').doUpdateSet(row))
    .execute();
}
