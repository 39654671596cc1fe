import type { TemplateFields } from '@loquat/domain/templates/template.api';
import type { ClinicRow, Json } from '../../db/columns';

export interface TemplateTables {
  templates: ClinicRow & { name: string; province: string; fields: Json<TemplateFields> };
}
