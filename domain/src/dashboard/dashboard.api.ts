import { z } from 'zod';
import { defineEndpoints, emptyInput } from '../common/endpoint';
import { batchSchema } from '../pharmacy/batch.api';
import { itemSchema } from '../pharmacy/item.api';

const workCountsSchema = z.object({
  waitingTickets: z.number(),
  pendingPrescriptions: z.number(),
  dispensedToday: z.number(),
  requestedAppointments: z.number(),
  /** Due today or overdue. */
  dueFollowUps: z.number(),
});
export type WorkCounts = z.infer<typeof workCountsSchema>;

export const ALERT_ROW_COUNT = 3;

const stockAlertsSchema = z.object({
  lowStock: z.object({ count: z.number(), items: z.array(itemSchema) }),
  expiring: z.object({ count: z.number(), items: z.array(batchSchema) }),
});
export type StockAlerts = z.infer<typeof stockAlertsSchema>;

export const dashboardApi = defineEndpoints({
  getCounts: {
    method: 'get',
    path: '/dashboard/counts',
    summary: 'Count the open work shown in the side menu',
    access: 'readClinic',
    input: emptyInput,
    output: workCountsSchema,
  },
  getAlerts: {
    method: 'get',
    path: '/dashboard/alerts',
    summary: 'Count low-stock items and expiring batches, with the most urgent of each',
    access: 'readClinic',
    input: emptyInput,
    output: stockAlertsSchema,
  },
});
