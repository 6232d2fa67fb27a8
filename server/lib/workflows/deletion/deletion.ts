import type { ParsedInputOf } from '@/types/endpoint';
import type { departureEndpoints } from '@/types/endpoints/departure';

import { applyFates } from './fates';
import { eraseAccount, loadUser, type Requester, sendReceipt } from '../../features/accounts';
import { outcomeWithout } from '../../features/members';
import { removeNewsBy } from '../../features/news';
import { eraseFromRosters } from '../../features/roster';
import type { SignedIn, UserChange } from '../../platform/context';
import type { Services } from '../../platform/services';
import { changeUser, takeLocks, withinClub } from '../../platform/transactions';
import { closeClub, leaveClub } from '../leaving/leaving';
import { clubsOf } from '../leaving/preview';

type Choices = ParsedInputOf<typeof departureEndpoints.deleteAccount>;

async function lockClubsOf(change: UserChange) {
  await takeLocks(change.db, { clubIds: (await clubsOf(change)).map(({ id }) => id) });
  // Read again: a club may have changed or closed during the wait for its lock.
  return (await clubsOf(change)).map((club) => withinClub(change, club));
}

/** Deletes an account in one transaction: out of every club, then out of every table. */
export async function deleteAccount(
  services: Services,
  caller: SignedIn,
  requester: Requester,
  { successors, removePosts }: Choices,
) {
  const deleted = await changeUser(services, caller, async (change) => {
    const user = await loadUser(change.db, change.userId);

    for (const inClub of await lockClubsOf(change)) {
      if (removePosts) await removeNewsBy(inClub, user.id);
      if ((await outcomeWithout(inClub, user.id)) === 'closes') await closeClub(inClub);
      else await leaveClub(inClub, { successorId: successors[inClub.club.id] });
    }

    await eraseFromRosters(change, user.email);
    await applyFates(change, user.id);
    await eraseAccount(change, user);
    return user;
  });

  await sendReceipt(services, requester, deleted);
  return {};
}
