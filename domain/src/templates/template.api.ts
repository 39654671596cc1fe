import { z } from 'zod';
import { defineEndpoints, htmlOutput, languageInput, defineListOutput } from '../common/endpoint';
import { idField, defineRequiredTextField, defineTextField } from '../common/fields';
import { TEMPLATE_RECORD_FIELDS } from './recordFields';

export const PAPER_SIZES = ['A5', 'A4'] as const;
export const DIAGNOSIS_LABELS = ['diagnosis', 'initialImpression'] as const;
export const HEADER_FIELDS = ['insuranceNumber', 'contact'] as const;

const templateFieldsSchema = z.object({
  paperSize: z.enum(PAPER_SIZES),
  department: defineTextField(60),
  diagnosisLabel: z.enum(DIAGNOSIS_LABELS),
  /** Added to the nationally required header of a prescription. */
  headerFields: z.array(z.enum(HEADER_FIELDS)).max(HEADER_FIELDS.length),
  recordFields: z.array(z.enum(TEMPLATE_RECORD_FIELDS)).max(TEMPLATE_RECORD_FIELDS.length),
  footer: defineTextField(200),
});
export type TemplateFields = z.infer<typeof templateFieldsSchema>;

const templateInput = z.object({
  name: defineRequiredTextField(60),
  province: defineTextField(60),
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
    output: defineListOutput(templateSchema),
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
    input: languageInput.extend({ id: defineRequiredTextField(40) }),
    output: htmlOutput,
  },
});
