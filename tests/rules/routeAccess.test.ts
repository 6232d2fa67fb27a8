import { expect, test } from 'vitest';

import { audienceOf, detourFor } from '@/lib/rules/routeAccess';

const STANDINGS = ['signedOut', 'visitor', 'pending', 'member', 'admin'] as const;

test.each([
  ['join/[token]', [null, null, null, null, null]],
  ['(auth)/sign-up', [null, '/clubs', '/clubs/waiting', '/', '/']],
  ['delete-account', ['/sign-in', null, null, null, null]],
  ['settings/password', ['/sign-in', null, null, null, null]],
  ['(tabs)', ['/sign-in', '/clubs', '/clubs/waiting', null, null]],
  ['a-route-added-later/[id]', ['/sign-in', '/clubs', '/clubs/waiting', null, null]],
  ['admin/members', ['/sign-in', '/clubs', '/clubs/waiting', '/', null]],
])('%s sends each kind of user to the right place', (route, detours) => {
  expect(STANDINGS.map((standing) => detourFor(audienceOf(route), standing))).toEqual(detours);
});
