import { allPersonalData } from './fates';
import { loadUser } from '../../features/accounts';
import type { Moment, SignedIn } from '../../platform/context';

export async function exportData({ db, userId, nowIso }: Moment & SignedIn) {
  const data: Record<string, unknown> = { exportedAt: nowIso, user: await loadUser(db, userId) };
  const sections = allPersonalData.flatMap((feature) => Object.entries(feature.sections(userId)));
  for (const [name, query] of sections) data[name] = (await query.execute(db)).rows;
  return data;
}
