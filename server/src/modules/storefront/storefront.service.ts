import type { Language } from '@loquat/domain/common/language';
import type { Storefront } from '@loquat/domain/storefront/storefront.api';
import type { ClinicContext, PublicContext } from '../../shared/context';
import { createLink } from '../../shared/links';
import { renderBookingPage } from './publicPage.service';
import { selectStorefront, upsertStorefront, type StorefrontProfile } from './storefront.model';
import { selectServices, updateServiceRow } from './storefrontService.model';

export async function getStorefront(context: PublicContext & ClinicContext): Promise<Storefront> {
  const link = await createLink(`/c/${context.clinic.id}`, context.publicUrl);
  return { ...(await selectStorefront(context)), link };
}

export async function updateStorefront(
  context: PublicContext & ClinicContext,
  changes: Partial<StorefrontProfile>,
) {
  await upsertStorefront(context, changes);
  return getStorefront(context);
}

export async function previewStorefront(
  context: ClinicContext,
  { language }: { language: Language },
) {
  return renderBookingPage(context, {
    language,
    profile: await selectStorefront(context),
    isPreview: true,
  });
}

export async function listServices(context: ClinicContext) {
  return { items: await selectServices(context) };
}

export function deleteService(context: ClinicContext, { id }: { id: string }) {
  return updateServiceRow(context, { id, deletedAt: context.now });
}
