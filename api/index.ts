import type { Routes } from '@/server/lib/platform/http/routes';

import { adminRoutes } from './admin';
import { agreedMatchRoutes } from './agreedMatches';
import { authRoutes } from './auth';
import { blockRoutes } from './blocks';
import { bookingRoutes } from './bookings';
import { calendarRoutes } from './calendar';
import { clubDataRoutes } from './clubData';
import { clubRoutes } from './clubs';
import { connectionRoutes } from './connections';
import { courtRoutes } from './courts';
import { deviceRoutes } from './devices';
import { eventRoutes } from './events';
import { homeRoutes } from './home';
import { imageRoutes } from './images';
import { invitationRoutes } from './invitations';
import { inviteLinkRoutes } from './inviteLinks';
import { matchRoutes } from './matches';
import { meRoutes } from './me';
import { memberRoutes } from './members';
import { newsRoutes } from './news';
import { notificationRoutes } from './notifications';
import { rankingRoutes } from './ranking';
import { rosterRoutes } from './roster';
import { rotationRoutes } from './rotations';
import { safetyRoutes } from './safety';
import { scheduleRoutes } from './schedule';
import { teamRoutes } from './teams';
import { timeZoneRoutes } from './timeZones';
import { writeRoutes } from './writes';

const resources: ((routes: Routes) => void | Promise<void>)[] = [
  adminRoutes,
  agreedMatchRoutes,
  authRoutes,
  blockRoutes,
  bookingRoutes,
  calendarRoutes,
  clubDataRoutes,
  clubRoutes,
  connectionRoutes,
  courtRoutes,
  deviceRoutes,
  eventRoutes,
  homeRoutes,
  imageRoutes,
  invitationRoutes,
  inviteLinkRoutes,
  matchRoutes,
  meRoutes,
  memberRoutes,
  newsRoutes,
  notificationRoutes,
  rankingRoutes,
  rosterRoutes,
  rotationRoutes,
  safetyRoutes,
  scheduleRoutes,
  teamRoutes,
  timeZoneRoutes,
  writeRoutes,
];

export async function mountResources(routes: Routes) {
  for (const mount of resources) await mount(routes);
}
