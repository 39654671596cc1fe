import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { dayField } from '../common/fields';
import { limitPeriod, periodInput } from '../common/period';

export const MAX_REPORT_DAYS = 732;

function defineKpiSchema<Value extends z.ZodType>(value: Value) {
  return z.object({ value, previous: value, changePercent: z.number().nullable() });
}

const periodSchema = z.object({ from: z.string(), to: z.string() });
const seriesSchema = z.array(
  z.object({ day: z.string(), visits: z.number(), revenue: z.string() }),
);

const reportSchema = z.object({
  period: periodSchema,
  comparisonPeriod: periodSchema,
  kpis: z.object({
    visits: defineKpiSchema(z.number()),
    newPatients: defineKpiSchema(z.number()),
    revenue: defineKpiSchema(z.string()),
    averageSpend: defineKpiSchema(z.string()),
    /** A fraction from 0 to 1. */
    repeatRate: defineKpiSchema(z.number()),
  }),
  series: z.object({ current: seriesSchema, previous: seriesSchema }),
  tables: z.object({
    doctors: z.array(
      z.object({ id: z.string(), name: z.string(), visits: z.number(), revenue: z.string() }),
    ),
    items: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        kind: z.enum(['medicine', 'herb', 'supply', 'service']),
        unit: z.string(),
        qty: z.string(),
        revenue: z.string(),
      }),
    ),
  }),
});
export type Report = z.infer<typeof reportSchema>;

export const reportApi = defineEndpoints({
  get: {
    method: 'get',
    path: '/reports',
    summary: 'Report on a period. `compare` is `previous` or the first day of another period',
    access: 'administerClinic',
    input: periodInput
      .extend({ compare: z.union([z.literal('previous'), dayField]).default('previous') })
      .superRefine(limitPeriod(MAX_REPORT_DAYS)),
    output: reportSchema,
  },
});
