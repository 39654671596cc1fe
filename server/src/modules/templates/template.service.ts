import type { Language } from '@loquat/domain/common/language';
import { getBuiltInTemplates } from '@loquat/domain/templates/builtInTemplates';
import type { TemplateFields } from '@loquat/domain/templates/template.api';
import type { ClinicContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';
import { selectTemplates } from './template.model';

export async function listTemplates(context: ClinicContext, { language }: { language: Language }) {
  return { items: [...getBuiltInTemplates(language), ...(await selectTemplates(context))] };
}

export async function getTemplateFields(
  context: ClinicContext,
  templateId = context.clinic.templateId,
): Promise<TemplateFields> {
  const { items } = await listTemplates(context, { language: 'en' });
  return requireFound(items.find(({ id }) => id === templateId)).fields;
}
