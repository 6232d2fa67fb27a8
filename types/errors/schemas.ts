import * as z from 'zod';

import { isErrorCode } from '.';

export const problemSchema = z.object({
  code: z.string().refine(isErrorCode),
  params: z.record(z.string(), z.unknown()).optional(),
});

export const errorReplySchema = z.object({ error: problemSchema.extend({ message: z.string() }) });
