import * as z from 'zod';

import { instantSchema } from './fields';
import { personSchema } from './people';

export const reportSchema = z.object({
  id: z.string(),
  from: personSchema,
  about: personSchema,
  /** Whether the reported member is still in the club. */
  stillMember: z.boolean(),
  reason: z.string(),
  createdAt: instantSchema,
  closedAt: instantSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;
