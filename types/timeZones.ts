import * as z from 'zod';

export const zoneOffsetsSchema = z
  .array(z.tuple([z.number(), z.number()]))
  .default([])
  .describe(
    "The club's clock by the server's rules: from each Unix time, in ms, the minutes that it is ahead of UTC",
  );
export type ZoneOffsets = z.infer<typeof zoneOffsetsSchema>;
