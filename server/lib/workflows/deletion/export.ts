import { allPersonalData } from './fates';
import { loadUser } from '../../features/accounts';
import type { Moment, SignedIn } from '../../platform/context';

export async function exportData({ db, userId, nowIso }: Moment & SignedIn) {
  const sections = allPersonalData
    .flatMap((feature) => Object.entries(feature.sections(userId)))
    .map(async ([name, query]) => [name, (await query.execute(db)).rows] as const);
  const [user, ...stored] = await Promise.all([loadUser(db, userId), ...sections]);
  return { exportedAt: nowIso, user, ...Object.fromEntries(stored) };
}
