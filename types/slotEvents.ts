import * as z from 'zod';

export const slotChangedSchema = z.object({ type: z.literal('slot.changed'), date: z.string() });
export type SlotChanged = z.infer<typeof slotChangedSchema>;
