import { z } from 'zod';
import { defineEndpoints, emptyInput, idInput, defineListOutput } from '../common/endpoint';
import { defineRequiredTextField } from '../common/fields';
import { lineSchema, prescriptionInput, prescriptionSchema } from './prescription.schema';

const formulaLineSchema = lineSchema.pick({
  itemId: true,
  name: true,
  dose: true,
  unit: true,
  days: true,
  timesPerDay: true,
  usage: true,
});

const formulaPrescriptionSchema = prescriptionSchema
  .pick({ type: true, packets: true, usage: true })
  .extend({ lines: z.array(formulaLineSchema) });
export type FormulaPrescription = z.infer<typeof formulaPrescriptionSchema>;

const formulaSchema = z.object({
  id: z.string(),
  name: z.string(),
  searchText: z.string(),
  prescription: formulaPrescriptionSchema,
});
export type Formula = z.infer<typeof formulaSchema>;

export const formulaApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/formulas',
    summary: "List the caller's formulas",
    access: 'writeVisits',
    input: emptyInput,
    output: defineListOutput(formulaSchema),
  },
  create: {
    method: 'post',
    path: '/formulas',
    summary: 'Save a prescription as a named formula',
    access: 'writeVisits',
    input: z.object({ name: defineRequiredTextField(60), prescription: prescriptionInput }),
    output: formulaSchema,
  },
  delete: {
    method: 'delete',
    path: '/formulas/:id',
    summary: "Delete one of the caller's formulas",
    access: 'writeVisits',
    input: idInput,
    output: formulaSchema,
  },
});
