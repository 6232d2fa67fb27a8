// A process whose embedded database never finishes a statement, or is never handed back.
import { sql } from 'kysely';

import { connectDatabase } from '@/server/lib/platform/database/open';
import { watchEmbedded } from '@/server/lib/platform/database/watchdog';

async function wedge(how: string) {
  const { db } = await connectDatabase({ inMemory: true });
  void watchEmbedded(db, new AbortController().signal, 2);
  if (how === 'spinning') await sql`do $$ begin loop end loop; end $$`.execute(db);
  else await db.transaction().execute(() => sql`select`.execute(db));
}

void wedge(process.argv[2]);
