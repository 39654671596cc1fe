import { templateApi } from '@loquat/domain/templates/template.api';
import { defineRoute } from '../../shared/route';
import { renderBlankPrescription } from '../prescriptions/prescriptionSheet.service';
import { insertTemplate, updateTemplateRow } from './template.model';
import { listTemplates } from './template.service';

export const templateRoutes = [
  defineRoute(templateApi.list, listTemplates),
  defineRoute(templateApi.create, insertTemplate),
  defineRoute(templateApi.update, updateTemplateRow),
  defineRoute(templateApi.preview, renderBlankPrescription),
];
