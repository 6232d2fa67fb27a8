export type Standing = 'signedOut' | 'visitor' | 'pending' | 'member' | 'admin';

export type Audience = 'anyone' | 'guests' | 'users' | 'members' | 'admins';

const AUDIENCES: Partial<Record<string, Audience>> = {
  '(auth)': 'guests',
  '+not-found': 'anyone',
  join: 'anyone',
  welcome: 'anyone',
  privacy: 'anyone',
  terms: 'anyone',
  clubs: 'users',
  settings: 'users',
  inbox: 'users',
  open: 'users',
  'delete-account': 'users',
  admin: 'admins',
};

/** Who may open a route, by its first folder under app/. A route that is not listed is for active members. */
export const audienceOf = (routeName: string) => AUDIENCES[routeName.split('/')[0] ?? ''] ?? 'members';

/** Where to send someone who may not open a route, or null when they may. */
export function detourFor(audience: Audience, standing: Standing) {
  if (audience === 'anyone') return null;
  if (standing === 'signedOut') return audience === 'guests' ? null : '/sign-in';
  if (audience === 'users') return null;
  if (standing === 'visitor') return '/clubs';
  if (standing === 'pending') return '/clubs/waiting';
  return audience === 'guests' || (audience === 'admins' && standing !== 'admin') ? '/' : null;
}
