import { z } from 'zod';
import { defineEndpoints, emptyInput } from '../common/endpoint';
import { defineRequiredTextField } from '../common/fields';
import { linkSchema } from '../common/link';

const displayTicketSchema = z.object({
  number: z.number(),
  maskedName: z.string(),
  calledAt: z.string().nullable(),
});

const displayLaneSchema = z.object({
  doctorId: z.string(),
  doctorName: z.string(),
  /** Most recently called first. */
  called: z.array(displayTicketSchema),
  inConsultation: z.array(displayTicketSchema),
  waiting: z.array(displayTicketSchema),
});
export type DisplayLane = z.infer<typeof displayLaneSchema>;

const displayLinkSchema = linkSchema.extend({ key: z.string() });

export const displayApi = defineEndpoints({
  getLink: {
    method: 'get',
    path: '/display-link',
    summary: "Get the waiting-room display's link",
    access: 'editFrontDesk',
    input: emptyInput,
    output: displayLinkSchema,
  },
  replaceKey: {
    method: 'post',
    path: '/display-link/replace',
    summary: 'Replace the display key, which disconnects every display',
    access: 'administerClinic',
    input: emptyInput,
    output: displayLinkSchema,
  },
  getBoard: {
    method: 'get',
    path: '/display/:key',
    summary: 'Read the queue with masked names',
    access: 'public',
    input: z.object({ key: defineRequiredTextField(100) }),
    output: z.object({ clinicName: z.string(), lanes: z.array(displayLaneSchema) }),
  },
});
