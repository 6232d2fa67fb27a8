import * as z from 'zod';

/** A number as it is typed into a text field, held to the limits of its request's schema. */
export const typedNumber = (number: z.ZodNumber) =>
  z.string().trim().min(1, 'required').transform(Number).pipe(number);
