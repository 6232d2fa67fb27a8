import type { Booking } from '@/types/bookings';

import {
  idsOf,
  inClubsWith,
  isDueForRegulars,
  regularsOf,
  setRegulars,
  takeDatesDueForRegulars,
} from '../../features/booking';
import { requireInvitable } from '../../features/connections';
import { inviteRegulars } from '../../features/invitations';
import type { ClubChange, MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import type { Job } from '../../platform/services';

/** Sets who is invited to each date of a booking's series. */
export async function chooseRegulars(change: MemberChange, { seriesId, owner }: Booking, userIds: string[]) {
  if (!seriesId) throw refusal('regulars_need_series', { field: 'regulars' });
  const chosen = [...new Set(userIds)].filter((userId) => userId !== owner.id);
  const known = idsOf(await regularsOf(change, seriesId));
  const newcomers = chosen.filter((userId) => !known.includes(userId) && userId !== change.userId);
  await requireInvitable(change, newcomers);
  await setRegulars(change, seriesId, chosen);
}

export async function askDueRegulars(change: ClubChange) {
  for (const { booking, regulars } of await takeDatesDueForRegulars(change))
    await inviteRegulars(change, booking, regulars);
}

export const askRegulars: Job = (services) => inClubsWith(services, isDueForRegulars, askDueRegulars);
