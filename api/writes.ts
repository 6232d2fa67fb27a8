import type { Routes } from '@/server/lib/platform/http/routes';
import { changeUser } from '@/server/lib/platform/transactions';
import { writeEndpoints } from '@/types/endpoints/writes';

export function writeRoutes(routes: Routes) {
  // Under the user's lock, so that the answer waits for a write that is still running.
  routes.user(writeEndpoints.find, (caller, { key }) =>
    changeUser(routes.services, caller, async ({ db, userId }) => {
      const replies = db.selectFrom('idempotentReplies').select('key');
      return {
        saved: Boolean(await replies.where((where) => where.and({ userId, key })).executeTakeFirst()),
      };
    }),
  );
}
