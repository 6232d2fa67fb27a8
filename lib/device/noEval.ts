import * as z from 'zod';

// zod tries `eval` as it builds its first schema. The web page's policy forbids that, and Hermes gains nothing by it.
z.config({ jitless: true });
