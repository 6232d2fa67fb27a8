import { readdirSync } from 'node:fs';

import { audienceOf } from '@/lib/rules/routeAccess';

/** Every screen under app/, so that a new one is tested without being listed. */
export const everyRoute = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  // This one only passes a link on.
  .filter((file) => file !== 'open.tsx')
  .map((file) => file.replace('.tsx', ''))
  .sort();

/** Which kind of user a screen is made for. */
export function userFor(route: string) {
  if (route === 'clubs/waiting') return 'applicant';
  const audience = audienceOf(route);
  return audience === 'guests' || audience === 'anyone'
    ? 'nobody'
    : audience === 'admins'
      ? 'admin'
      : 'member';
}

/** A route's address. Each parameter comes from `ids`, under the name of the folder that holds it. */
export const addressOf = (route: string, ids: Record<string, string>) =>
  `/${route}`
    .replace(/\/\(\w+\)|\/index$/g, '')
    .replace('+not-found', 'no-such-page')
    .replace(/([\w-]+)\/\[\w+\]/, (_, folder) => `${folder}/${ids[folder]}`) || '/';
