import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { queryClient } from '@/lib/client/queryClient';
import { useMatchDrafts } from '@/store/useMatchDrafts';

import { playMatch, recordMatch } from '../../support/matches';
import { fireEvent, network, openApp, restartApp, screen, server, waitFor } from '../support';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function typeSet(set, own, theirs) {
  fireEvent.changeText(await screen.findByLabelText(`Set ${set}, Your side`), own);
  await screen
    .findByLabelText(`Set ${set}, Your side`)
    .then((box) => waitFor(() => expect(box).toHaveDisplayValue(own)));
  fireEvent.changeText(screen.getByLabelText(`Set ${set}, Opponents`), theirs);
  await waitFor(() => expect(screen.getByLabelText(`Set ${set}, Opponents`)).toHaveDisplayValue(theirs));
}

test('a draft outlives going offline and a restart, and a duplicate asks before it is saved', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo']);
  const [ana, bo] = members;
  await recordMatch([bo, ana], '15-21');
  await openApp(ana, '/match/new');

  fireEvent.press(await screen.findByRole('radio', { name: 'Singles' }));
  await waitFor(() => expect(screen.queryAllByText('Add partner').length).toBe(0));
  await press('Add opponent');
  fireEvent.press(await screen.findByText('Bo'));
  await screen.findByLabelText(/Change player: Bo.*A win gives \+20, a loss −20/);
  await typeSet(1, '21', '15');

  network.goOffline();
  await screen.findByText(/This result stays here/);
  expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();

  network.goOnline();
  await restartApp('/match/new');
  await screen.findByText('You won 1–0');
  await press('Save result');
  await screen.findByText('Recorded by Bo');
  expect((await ana.must('GET', '/matches')).items).toHaveLength(1);
  await press('This was another match');
  await screen.findByText(/Waiting for an opponent. It confirms itself in 4[78] h/);
  expect((await ana.must('GET', '/matches')).items).toHaveLength(2);
});

test('a booking fills in its players and time, also after Start over, and Fair teams splits the two strongest', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di'], { courts: 1 });
  const [ana, bo, cy, di] = members;
  await playMatch(members);
  const slot = { courtId: courts[0].id, start: '2027-03-01T09:00:00.000Z', end: '2027-03-01T10:00:00.000Z' };
  const booking = await ana.must('POST', '/bookings', { ...slot, isOpenSession: true });
  for (const player of [bo, cy, di]) await player.must('POST', `/bookings/${booking.id}/join`);
  await server.clock.advance({ hours: 4 });
  await openApp(ana, `/match/new?bookingId=${booking.id}`);

  await typeSet(1, '3', '21');
  await restartApp(`/match/new?bookingId=${booking.id}`);
  await press('Start over');
  await waitFor(() => expect(screen.getByLabelText('Set 1, Opponents')).toHaveDisplayValue(''));

  await screen.findByText(/Your chance: 56%/);
  await press('Fair teams');
  await screen.findByText(/Your chance: 50%/);
  await typeSet(1, '18', '21');
  await press('Save result');

  await screen.findByText('Recorded by Ana');
  const [match] = (await ana.must('GET', '/matches')).items;
  expect(match).toMatchObject({
    teamA: [ana.id, cy.id],
    teamB: [bo.id, di.id],
    winner: 'B',
    playedAt: slot.start,
  });
});

test('the ladder re-ranks from a live event without downloading it again, and opens offline', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Bo']);
  for (let played = 0; played < 4; played++) await playMatch(members);
  await openApp(admin, '/ranking');
  await screen.findByLabelText(/^Provisional, Ana, .*4 matches, 1 more to rank/);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  network.requests = [];
  await playMatch(members);
  await screen.findByLabelText(/^Rank 1, Ana, Rating 1081, Up 13, 5 matches/);
  expect(network.requests).not.toContain('GET /ranking');

  network.goOffline();
  await restartApp('/ranking');
  await screen.findByLabelText(/^Rank 2, Bo/);
});

test('an opponent disputes from Home with a reason, and the card goes', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo']);
  const { id } = await recordMatch(members);
  await openApp(members[1]);

  await screen.findByLabelText('Ana beat Bo, 21–15');
  await screen.findByText('You lost 0–1');
  await press('Dispute');
  fireEvent.changeText(await screen.findByLabelText('Reason (optional)'), 'I won');
  await screen.findByDisplayValue('I won');
  fireEvent.press(screen.getAllByRole('button', { name: 'Dispute' }).at(-1));

  await waitFor(() => expect(screen.queryAllByText('Results to confirm').length).toBe(0));
  expect(await members[0].must('GET', `/matches/${id}`)).toMatchObject({ steps: [{ reason: 'I won' }] });
});

test('after a void, an opponent sees why and records the right score from their own side', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Bo']);
  const [ana, bo] = members;
  const wrong = await playMatch(members);
  await admin.must('POST', `/matches/${wrong.id}/void`, { reason: 'It was 21–19' });
  await server.clock.advance({ hours: 5 });
  await openApp(bo, `/match/${wrong.id}`);

  await screen.findByText(/Club Admin: “It was 21–19”/);
  await press('Record the right score');
  expect(await screen.findByLabelText('Set 1, Your side')).toHaveDisplayValue('15');
  await typeSet(1, '19', '21');
  await press('Save result');

  await screen.findByText('Recorded by Bo');
  expect((await ana.must('GET', '/matches?status=pending')).items).toMatchObject([
    { teamA: [bo.id], teamB: [ana.id], sets: [{ a: 19, b: 21 }], playedAt: wrong.playedAt },
  ]);
});

test('the address of a rematch between others opens an empty form', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Bo']);
  const { id } = await recordMatch(members);
  await openApp(admin, `/match/new?rematchOf=${id}`);
  expect(await screen.findAllByRole('button', { name: 'Add opponent' })).toHaveLength(2);
});

test('saving a rematch leaves another unsaved result as it was', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo']);
  const { id } = await playMatch(members);
  await openApp(members[0], '/match/new');
  await typeSet(1, '25', '23');

  await restartApp(`/match/new?rematchOf=${id}`);
  await typeSet(1, '21', '19');
  await press('Save result');
  await screen.findByText('Recorded by Ana');

  await restartApp('/match/new');
  expect(await screen.findByLabelText('Set 1, Your side')).toHaveDisplayValue('25');
});

test('the keypad is numeric, and follows 21-3, 21-18 from box to box', async () => {
  const { admin } = await server.foundClub();
  await openApp(admin, '/match/new');
  const names = ['Set 1, Your side', 'Set 1, Opponents', 'Set 2, Your side', 'Set 2, Opponents'];
  const box = (index) => screen.getByLabelText(names[index]);
  expect((await screen.findByLabelText(names[0])).props.inputMode).toBe('numeric');

  // The preset's text inputs share one native `focus`, which notes the input that it was called on.
  const { focus } = TextInput.prototype;
  let focused = 0;
  for (const key of '2132118') {
    focus.mockClear();
    const typed = box(focused).props.value + key;
    fireEvent.changeText(box(focused), typed);
    await waitFor(() => expect(box(focused)).toHaveDisplayValue(typed));
    const next = focus.mock.contexts.at(-1)?.props['aria-label'];
    if (next) focused = names.indexOf(next);
  }
  expect(names.map((_, index) => box(index).props.value)).toEqual(['21', '3', '21', '18']);
});

test('a draft of 0.1.0 from two weeks ago is only offered, and opens without a member who has left', async () => {
  const { club, members } = await server.foundClub(['Ana', 'Bo', 'Cy']);
  const [ana, bo, cy] = members;
  await cy.must('POST', `/clubs/${club.id}/leave`);
  await openApp(ana, '/ranking');
  await screen.findByLabelText(/^Provisional, Bo/);
  const person = ({ id, displayName }) => ({ id, displayName, photoUrl: null });
  const draft = {
    format: 'doubles',
    seats: { partner: person(bo), opponent: person(cy), secondOpponent: null },
    sets: [
      { a: '21', b: '17' },
      { a: '', b: '' },
    ],
    played: null,
  };
  const byClub = { [club.id]: [{ draft, source: {}, editedAt: '2027-02-15T17:00:00.000Z' }] };
  await AsyncStorage.setItem('personal.matchDrafts', JSON.stringify({ state: { byClub }, version: 0 }));
  await act(() => useMatchDrafts.persist.rehydrate());

  await press('Record match');
  await screen.findByText(/unsaved result from Mon.*15/);
  expect(screen.getByLabelText('Set 1, Opponents')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Just now' })).toBeChecked();

  await press('Open it');
  await screen.findByText(/^Played: Mon.*15/);
  expect(screen.getByLabelText('Set 1, Opponents')).toHaveDisplayValue('17');
  expect(screen.getAllByLabelText(/^Change player/)).toHaveLength(1);
});
