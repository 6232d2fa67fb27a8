import { subDays } from 'date-fns/subDays';

import { buildApp } from '@/server/app';
import type { Services } from '@/server/lib/platform/services';

import { seedBooking } from './booking';
import { callerOf, type Demo, uploaderOf } from './demo';
import { seedEvents } from './events';
import { seedMatches } from './matches';
import { DEMO_PASSWORD, seedPeople } from './people';
import { seedPhotos } from './photos';
import { seedRoster } from './roster';
import { seedSocial } from './social';

const CLUB_AGE_DAYS = 150;
const UNREAD_FOR_DAYS = 1;

/** Fills an empty database with a lively club, dated from today, and returns its logins. */
export async function seedDemoClub(services: Services) {
  const today = services.clock();
  let now = subDays(today, CLUB_AGE_DAYS);
  const app = await buildApp(
    {
      ...services,
      clock: () => now,
      pushSender: null,
      settings: { ...services.settings, rateLimitFactor: 1000 },
    },
    { logger: { level: 'error' } },
  );
  const call = callerOf(app);
  const { seedApplicants, ...people } = await seedPeople(call);
  const demo: Demo = {
    ...people,
    call,
    upload: uploaderOf(app),
    today,
    travelTo: (instant) => (now = new Date(instant)),
  };

  for (const seed of [seedPhotos, seedBooking, seedMatches, seedSocial, seedEvents, seedApplicants]) {
    demo.travelTo(today);
    await seed(demo);
  }

  await seedRoster(demo, services.database.db);
  // Members would have read their older notifications at the time.
  await services.database.db
    .updateTable('notifications')
    .set((column) => ({ readAt: column.ref('createdAt') }))
    .where('createdAt', '<', subDays(today, UNREAD_FOR_DAYS).toISOString())
    .execute();
  await app.close();

  return [
    { role: 'member', email: people.member.email, password: DEMO_PASSWORD },
    { role: 'admin', email: people.admin.email, password: DEMO_PASSWORD },
  ];
}
