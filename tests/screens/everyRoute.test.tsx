import { router } from 'expo-router';

import { queryClient } from '@/lib/client/queryClient';
import { reportError } from '@/lib/device/crashReporter';

import { openApp, screen, server, waitFor } from './support';
import { berlinTime, book, on } from '../support/courtClub';
import { addressOf, everyRoute, userFor } from '../support/everyRoute';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'undetermined' }),
}));

async function clubWithOneOfEverything() {
  const {
    club,
    admin,
    members: [member],
    courts,
  } = await server.foundClub(['Ana'], { courts: 1 });
  const applicant = await server.signUp('Bruno');
  await applicant.must('POST', `/clubs/${club.id}/join`);
  const event = await admin.must('POST', '/events', {
    type: 'camp',
    title: 'Camp',
    start: berlinTime(10),
    end: berlinTime(12),
    capacity: 8,
  });
  const match = { format: 'singles', teamA: [admin.id], teamB: [member.id], sets: [{ a: 21, b: 15 }] };
  const weekly = await book(member, { ...on(courts[0], 18), weeklyUntil: '2027-03-20' });
  const proposal = { kind: 'match', userId: admin.id, proposedAt: berlinTime(15) };
  const rotation = { players: [admin.id, member.id], guests: ['Gus', 'Gia'] };
  const ids = {
    'agreed-match': (await member.must('POST', '/invitations', proposal)).agreedMatchId,
    booking: weekly.id,
    series: weekly.id,
    rotation: (await member.must('POST', '/rotations', rotation)).id,
    welcome: 'used-up',
    event: event.id,
    events: event.id,
    join: (await admin.must('POST', '/invite-links', {})).token,
    match: (await admin.must('POST', '/matches', match)).id,
    member: admin.id,
    news: (await admin.must('POST', '/news', { title: 'New nets', body: 'They are up.' })).id,
    team: (await member.must('POST', '/teams', { name: 'Diggers' })).id,
  };
  return { ids, users: { nobody: null, applicant, member, admin } };
}

test.each(['nobody', 'applicant', 'member', 'admin'])(
  'every screen for %s renders its data',
  async (user) => {
    const { ids, users } = await clubWithOneOfEverything();
    const addresses = everyRoute
      .filter((route) => userFor(route) === user)
      .map((route) => addressOf(route, ids));
    const app = await openApp(users[user], addresses[0]);

    for (const address of addresses) {
      if (address !== addresses[0]) router.replace(address as any);
      await waitFor(
        () => {
          expect(app.getPathname()).toBe(address);
          expect([address, queryClient.isFetching(), screen.queryAllByLabelText('Loading').length]).toEqual([
            address,
            0,
            0,
          ]);
          expect(screen.queryAllByText(/\w/).length).toBeGreaterThan(1);
        },
        { timeout: 90_000, interval: 200 },
      );
      expect([address, screen.queryAllByText(/That did not load|\[missing/).length]).toEqual([address, 0]);
      expect(reportError).not.toHaveBeenCalled();
    }
  },
  240_000,
);
