import * as z from 'zod';

export const feedUrl = z
  .string()
  .describe('Only a path, on a server that has not been told its public address');
