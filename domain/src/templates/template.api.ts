import { z } from 'zod';
import { defineEndpoints, htmlOutput, languageInput, listOutput } from '../common/endpoint';
import { idField, requiredTextField, textField } from '../common/fields';
import { TEMPLATE_RECORD_FIELDS } from './recordFields';

export const PAPER_SIZES = ['A5', 'A4'] as const;
export const DIAGNOSIS_LABELS = ['diagnosis', 'initialImpression'] as const;
export const HEADER_FIELDS = ['insuranceNumber', 'contact'] as const;

const templateFieldsSchema = z.object({
  paperSize: z.enum(PAPER_SIZES),
  department: textField(60),
  diagnosisLabel: z.enum(DIAGNOSIS_LABELS),
  /** Added to the nationally required header of a prescription. */
  headerFields: z.array(z.enum(HEADER_FIELDS)).max(HEADER_FIELDS.length),
  recordFields: z.array(z.enum(TEMPLATE_RECORD_FIELDS)).max(TEMPLATE_RECORD_FIELDS.length),
  footer: textField(200),
});
export type TemplateFields = z.infer<typeof templateFieldsSchema>;

const templateInput = z.object({
  name: requiredTextField(60),
  province: textField(60),
  fields: templateFieldsSchema,
});

const templateSchema = templateInput.extend({ id: z.string(), builtIn: z.boolean() });
export type Template = z.infer<typeof templateSchema>;

export const templateApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/templates',
    summary: "List the built-in templates and the clinic's own",
    access: 'readClinic',
    input: languageInput,
    output: listOutput(templateSchema),
  },
  create: {
    method: 'post',
    path: '/templates',
    summary: "Add a template of the clinic's own",
    access: 'administerClinic',
    input: templateInput,
    output: templateSchema,
  },
  update: {
    method: 'put',
    path: '/templates/:id',
    summary: "Change one of the clinic's templates",
    access: 'administerClinic',
    input: templateInput.extend({ id: idField }),
    output: templateSchema,
  },
  preview: {
    method: 'get',
    path: '/templates/:id/preview',
    summary: 'Render a blank prescription sheet',
    access: 'readClinic',
    input: languageInput.extend({ id: requiredTextField(40) }),
    output: htmlOutput,
  },
});
