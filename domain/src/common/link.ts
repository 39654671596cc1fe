import { z } from 'zod';

export const linkSchema = z.object({
  url: z.string(),
  /** A PNG data URL. */
  qrCode: z.string(),
});
export type Link = z.infer<typeof linkSchema>;
