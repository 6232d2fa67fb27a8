import { RefreshControl } from 'react-native';

import { queryClient } from '@/lib/client/queryClient';
import { pathOf } from '@/lib/client/reads';

import { book, gridOf, on, openSession, TODAY, TOMORROW } from '../../support/courtClub';
import { playMatch } from '../../support/matches';
import {
  fireEvent,
  network,
  openApp,
  restartApp,
  screen,
  server,
  setAppState,
  waitFor,
  within,
} from '../support';

const TOMORROWS_GRID = `/courts?date=${TOMORROW}`;

const cell = (name) => screen.findByLabelText(name);
const tap = async (name) => fireEvent.press(await screen.findByLabelText(name));
const requestsOf = (request) => network.requests.filter((made) => made.includes(request));

async function club(courts = 2) {
  const founded = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts });
  const [ana, ben, cleo] = founded.members;
  return { ...founded, ana, ben, cleo, court: founded.courts[0] };
}

/** Waits until the start's reads are over. The member's own plans are the last to be asked for. */
const quiet = () =>
  waitFor(() => {
    const isPlans = (query) => query.queryKey[4]?.when === 'upcoming' && pathOf(query) === '/schedule';
    expect(queryClient.getQueryCache().findAll({ predicate: isPlans })).not.toEqual([]);
    expect(queryClient.isFetching()).toBe(0);
  });

describe('the grid', () => {
  test('a live event renders only the cell that it touches, and costs no request', async () => {
    const { ana, ben, court, courts } = await club(4);
    await book(ben, on(courts[1], 12));
    await openApp(ana, TOMORROWS_GRID);
    await cell('Court 2, 12:00–13:00, Booked by Ben');
    await quiet();
    // A host element gets a new props object each time that its component renders.
    const rendered = () => screen.getAllByLabelText(/^Court \d, /).map(({ props }) => props);
    const before = new Set(rendered());
    network.requests.length = 0;

    await book(ben, on(court, 10, 12));
    await cell('Court 1, 10:00–12:00, Booked by Ben');

    expect(before.size).toBe(4 * 14);
    const repainted = rendered().filter((props) => !before.has(props));
    expect(repainted.map((props) => props.accessibilityLabel)).toEqual([
      'Court 1, 10:00–12:00, Booked by Ben',
    ]);
    expect(network.requests).toEqual([]);
  });

  test('a pull fetches what the socket missed', async () => {
    const { ana, ben, court } = await club();
    await openApp(ana, TOMORROWS_GRID);
    await cell('Court 1, 10:00–11:00, Free');
    await quiet();
    network.silenceSocket();
    await book(ben, on(court, 10));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await cell('Court 1, 10:00–11:00, Booked by Ben')).toBeTruthy();
  });

  test('once the last slot has begun it leads on to tomorrow, marked as a day of play', async () => {
    const { ana, court } = await club();
    await book(ana, on(court, 10));
    await server.clock.advance({ hours: 13, minutes: 10 });
    await openApp(ana, '/courts');
    await screen.findByText('No slots are left today.');

    await tap('Tomorrow');

    await cell('Court 1, 10:00–11:00, Your booking');
    expect(await screen.findByLabelText('Tue 2 Mar, you play')).toBeChecked();
    expect(screen.queryAllByText('No slots are left today.').length).toBe(0);
  });

  test('a booking made while the app was in the background shows on its return', async () => {
    const { ana, ben, court } = await club();
    await openApp(ana, TOMORROWS_GRID);
    await cell('Court 1, 10:00–11:00, Free');
    await quiet();
    setAppState('background');
    network.silenceSocket();

    await book(ben, on(court, 10));
    setAppState('active');

    expect(await cell('Court 1, 10:00–11:00, Booked by Ben')).toBeTruthy();
  });

  test('a booking kept outside new hours still shows, beside time that nobody can book', async () => {
    const {
      club: { id },
      admin,
      ana,
      ben,
      court,
    } = await club();
    await book(ben, on(court, 20));
    await openApp(ana, TOMORROWS_GRID);
    await cell('Court 2, 20:00–21:00, Free');

    await admin.must('PATCH', `/clubs/${id}`, { openingHours: { tue: ['08:00', '20:00'] } });

    await cell('Court 2, 20:00–21:00, Unavailable');
    expect(screen.getByLabelText('Court 1, 20:00–21:00, Booked by Ben')).toBeTruthy();
    expect(screen.queryAllByLabelText(/21:00–22:00/).length).toBe(0);
  });

  test('a member who only opened Home finds the grid saved once the signal is gone', async () => {
    const { ana, ben, court } = await club();
    await book(ben, on(court, 10));
    await openApp(ana, '/');
    await waitFor(() => expect(requestsOf('/courts/availability')).toHaveLength(2));
    await quiet();

    network.goOffline();
    await restartApp(TOMORROWS_GRID);

    expect(await cell('Court 1, 10:00–11:00, Booked by Ben')).toBeTruthy();
  });

  test('acceptance 10: a cold start offline shows the saved grid, the banner and a disabled Book', async () => {
    const { ana, ben, court } = await club();
    await book(ben, on(court, 10, 11, TODAY));
    await openApp(ana, '/courts');
    await cell('Court 1, 10:00–11:00, Booked by Ben');

    network.goOffline();
    await restartApp('/courts');

    await screen.findByText(/Offline – last updated \d\d:\d\d/);
    await cell('Court 1, 10:00–11:00, Booked by Ben');
    await tap('Court 1, 12:00–13:00, Free');
    expect(await screen.findByLabelText('Book')).toBeDisabled();
  });
});

describe('the Book sheet', () => {
  test('says at once that its slot went, and books the nearest free one instead', async () => {
    const { ana, ben, court, courts } = await club();
    await openApp(ana, TOMORROWS_GRID);
    await tap('Court 1, 10:00–11:00, Free');
    await screen.findByText('You can cancel until Tue 2 Mar, 08:00.');

    await book(ben, on(court, 10));

    await screen.findByText('Slot just taken');
    expect(screen.getByLabelText('Book')).toBeDisabled();
    fireEvent.press(screen.getByText('Tomorrow, 10:00–11:00'));
    await waitFor(() => expect(screen.getByLabelText('Book')).toBeEnabled());
    await tap('Book');
    await screen.findByText('Court booked');
    expect((await gridOf(ana)).bookings).toContainEqual(expect.objectContaining(on(courts[1], 10)));
  });

  test('a double tap whose reply is lost makes one booking, and is shown as booked', async () => {
    const { ana } = await club();
    await openApp(ana, TOMORROWS_GRID);
    await tap('Court 1, 10:00–11:00, Free');
    const button = await screen.findByLabelText('Book');
    await quiet();
    network.silenceSocket();
    network.loseNextReply();

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Court booked');
    expect(requestsOf('POST /bookings').length).toBeGreaterThan(0);
    expect(screen.queryAllByText('Slot just taken').length).toBe(0);
    expect((await gridOf(ana)).bookings).toHaveLength(1);
  });

  test('offers only lengths that fit, and warns of a clash and of the daily limit', async () => {
    const { ana, ben, court, courts } = await club();
    await book(ben, on(court, 11));
    await book(ana, on(courts[1], 10));
    await openApp(ana, TOMORROWS_GRID);
    await tap('Court 1, 10:00–11:00, Free');

    await screen.findByText('You already play then: Court 2, 10:00.');
    expect(screen.getByText(/limit of 2 upcoming bookings/)).toBeTruthy();
    expect(within(screen.getByLabelText('Duration')).getAllByRole('radio').length).toBe(1);

    await book(ana, on(court, 15));
    await screen.findByText('You already have 2 upcoming bookings that day');
    expect(screen.getByLabelText('Book')).toBeDisabled();
    fireEvent.press(screen.getByText('Tomorrow, 15:00–16:00'));
    await screen.findByLabelText('Cancel booking');
  });

  test('proposes the length of the last booking, or less where that does not fit', async () => {
    const { ana, ben, courts } = await club();
    await book(ben, on(courts[1], 16));
    await openApp(ana, TOMORROWS_GRID);
    await tap('Court 1, 10:00–11:00, Free');
    await tap('2 h');
    await screen.findByText('10:00–12:00');
    await tap('Book');
    await tap('Done');

    await tap('Court 1, 15:00–16:00, Free');
    await screen.findByText('15:00–17:00');
    await tap('Close');
    await tap('Court 2, 15:00–16:00, Free');
    await screen.findByText('15:00–16:00');
    expect(screen.getByLabelText('Book')).toBeEnabled();
  });

  test('gives an agreed match its court and brings its player', async () => {
    const { ana, ben, court } = await club();
    const proposal = { kind: 'match', format: 'singles', userId: ben.id, proposedAt: on(court, 18).start };
    const invitation = await ana.must('POST', '/invitations', proposal);
    await ben.must('POST', `/invitations/${invitation.id}/accept`);
    const app = await openApp(ana, `${TOMORROWS_GRID}&time=18:00&agreedMatchId=${invitation.agreedMatchId}`);

    await tap('Book');

    await waitFor(() => expect(app.getPathname()).toMatch(/^\/booking\//));
    expect((await gridOf(ana)).bookings).toMatchObject([{ ...on(court, 18), players: [{ id: ben.id }] }]);
  });

  test('books an open session for a member to invite, and goes on to the invitation', async () => {
    const { ana, ben } = await club();
    const app = await openApp(ana, `/courts?inviteUserId=${ben.id}`);
    await tap('Court 1, 12:00–13:00, Free');
    await tap('Book');

    await waitFor(() => expect(app.getPathname()).toBe('/invite'));
    const [session] = (await gridOf(ana, TODAY)).bookings;
    expect(session.isOpenSession).toBe(true);
    expect(app.getSearchParams()).toEqual({ kind: 'session', userId: ben.id, bookingId: session.id });
  });
});

describe('a booking', () => {
  test('acceptance 4: an hour before its start, cancelling is refused with the cutoff', async () => {
    const { ana, court } = await club();
    const { id } = await book(ana, on(court, 9, 10, TODAY));
    await openApp(ana, `/booking/${id}`);

    await tap('Cancel booking');

    await screen.findByText('Too late to cancel: the cutoff is 2 h before the start');
    expect((await gridOf(ana, TODAY)).bookings).toHaveLength(1);
  });

  test('acceptance 5: once the last place is taken, joining is refused with "Session full"', async () => {
    const { ana, ben, cleo, court } = await club();
    const { id } = await openSession(ana, on(court, 10), 1);
    await openApp(cleo, `/booking/${id}`);
    await screen.findByLabelText('Join');
    await quiet();
    network.silenceSocket();
    await ben.must('POST', `/bookings/${id}/join`);

    await tap('Join');

    await screen.findAllByText('Session full');
    await screen.findByText('Ben');
    await waitFor(() => expect(screen.getByLabelText('Tell me if it frees up')).toBeEnabled());
    await tap('Tell me if it frees up');
    await screen.findByLabelText('Stop watching');
    expect((await cleo.must('GET', '/watches')).items).toEqual([on(court, 10)]);
  });

  test('an admin cancels it only with a reason, which then shows', async () => {
    const { admin, ana, court } = await club();
    const { id } = await book(ana, on(court, 10));
    await openApp(admin, `/booking/${id}`);
    await tap('Cancel booking');
    const reason = await screen.findByLabelText('Reason');
    const confirm = () => fireEvent.press(screen.getAllByLabelText('Cancel booking').at(-1));

    confirm();
    await screen.findByText('Fill this in');
    fireEvent.changeText(reason, 'Torn net');
    await screen.findByDisplayValue('Torn net');
    confirm();

    await screen.findByText('Cancelled by an admin: Torn net');
  });

  test('a deleted player shows as a former member, without a link', async () => {
    const { ana, ben, court } = await club();
    const { id } = await openSession(ana, on(court, 9, 10, TODAY));
    await ben.must('POST', `/bookings/${id}/join`);
    await server.clock.advance({ hours: 3 });
    await ben.must('DELETE', '/me');
    await openApp(ana, `/booking/${id}`);

    await screen.findByText('Former member');
    expect(screen.getByRole('button', { name: /Ana/ })).toBeTruthy();
    expect(screen.queryAllByRole('button', { name: /Former member/ }).length).toBe(0);
  });

  test('once over, it offers to record its result', async () => {
    const { ana, court } = await club();
    const { id } = await book(ana, on(court, 9, 10, TODAY));
    await server.clock.advance({ hours: 3 });
    const app = await openApp(ana, `/booking/${id}`);

    await tap('Record result');
    await waitFor(() => expect(app.getPathnameWithParams()).toBe(`/match/new?bookingId=${id}`));
  });
});

test('the open sessions refetch for an open session, and not for a private booking', async () => {
  const { ana, ben, court } = await club();
  await openApp(ana, '/sessions');
  await screen.findByText('No open sessions');
  await quiet();
  network.requests.length = 0;

  await book(ben, on(court, 10));
  await openSession(ben, on(court, 12));

  await screen.findByText('Tomorrow, 12:00–13:00');
  expect(requestsOf('/open-sessions')).toHaveLength(1);
});

test('a live result renders only the ladder rows of its players', async () => {
  const { ana, ben, cleo } = await club();
  await openApp(cleo, '/ranking');
  await cell(/^Provisional, Ana/);
  await quiet();
  const rendered = () => screen.getAllByLabelText(/^Provisional, /).map(({ props }) => props);
  const before = new Set(rendered());

  await playMatch([ana, ben]);
  await cell(/^Provisional, Ana, Rating 1020/);

  expect(before.size).toBe(4);
  const repainted = rendered().filter((props) => !before.has(props));
  expect(repainted.map((props) => props.accessibilityLabel.split(', ')[1]).sort()).toEqual(['Ana', 'Ben']);
});
