import { enter, formTeam, publishEvent } from '../../support/clubEvents';
import { fireEvent, openApp, screen, server, waitFor } from '../support';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('acceptance 9: the waitlist turns into a place without a refresh', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Ben', 'Cleo']);
  const [ana, ben, cleo] = members;
  const event = await publishEvent(admin);
  for (const member of [ana, ben]) await enter(member, event);
  await openApp(cleo, `/event/${event.id}`);

  await press('Join the waitlist');
  await screen.findByText('Waitlist no. 1');
  await ana.must('DELETE', `/events/${event.id}/register`);
  expect(await screen.findByText('You’re in')).toBeTruthy();
});

test('a captain is told why a team does not fit, and enters one that does', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Ben']);
  const [ana, ben] = members;
  await formTeam('Solo', ana);
  await formTeam('Aces', ana, ben);
  const event = await publishEvent(admin, { format: 'team', teamSize: 2 });
  await openApp(ana, `/event/${event.id}`);

  await press('Register a team');
  await screen.findByText('This event needs a team of exactly 2, and this one has 1');
  fireEvent.press(screen.getByText('Aces'));
  expect(await screen.findByText('Your team: Aces')).toBeTruthy();
});

test('a team made from the sign-up sheet leads back to its event', async () => {
  const { admin, members } = await server.foundClub(['Ana']);
  const event = await publishEvent(admin, { format: 'team', teamSize: 2 });
  const app = await openApp(members[0], `/event/${event.id}`);

  await press('Register a team');
  await press('New team');
  fireEvent.changeText(await screen.findByLabelText('Team name'), '  Las  Gaviotas ');
  await press('Create team');
  await waitFor(() => expect(app.getPathname()).toBe(`/event/${event.id}`));
  await press('Register a team');
  expect(await screen.findByText('Las Gaviotas')).toBeTruthy();
});

test('an admin edits the rules, and the Club tab shows them', async () => {
  const { admin } = await server.foundClub();
  const app = await openApp(admin, '/club?section=info');
  await press(/Edit club/);
  fireEvent.changeText(await screen.findByLabelText('Rules'), 'Rake the sand');
  await press('Save');
  await waitFor(() => expect(app.getPathname()).toBe('/club'));
  expect(await screen.findByText('Rake the sand')).toBeTruthy();
});
