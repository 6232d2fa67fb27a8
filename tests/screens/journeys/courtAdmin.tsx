import { book, gridOf, on, TODAY, told } from '../../support/courtClub';
import { fireEvent, network, openApp, screen, server, waitFor } from '../support';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('rain closes all courts once the admin has seen the booking that it cancels', async () => {
  const { admin, members, courts } = await server.foundClub(['Ana'], { courts: 2 });
  await book(members[0], on(courts[0], 18, 19, TODAY));
  await openApp(admin, '/admin/blocks');

  await press('Close all courts');
  await screen.findByText('Court 1 · Today, 18:00–19:00');
  expect((await gridOf(admin, TODAY)).blocks).toEqual([]);
  await press('Cancel these and close');

  await screen.findByText('All courts');
  expect((await gridOf(admin, TODAY)).blocks).toHaveLength(2);
  expect(await told(members[0], 'booking.cancelled')).toHaveLength(1);
});

test('half-hour slots keep the length of a booking, and a bad number keeps the form', async () => {
  const { club, admin } = await server.foundClub();
  await openApp(admin, '/admin/booking-rules');

  await press('30 min', 'radio');
  fireEvent.changeText(screen.getByLabelText('Book ahead (days)'), 'two weeks');
  await press('Save');
  await screen.findAllByText('Enter a whole number');
  fireEvent.changeText(screen.getByLabelText('Book ahead (days)'), ' 14 ');
  await press('Save');

  await screen.findByText('Saved');
  const saved = await admin.must('GET', `/clubs/${club.id}`);
  expect(saved).toEqual({ ...club, slotMinutes: 30, minSlots: 2, maxSlots: 4, bookAheadDays: 14 });
});

test('a join request cannot be answered offline, and is rejected after a question', async () => {
  const { club, admin } = await server.foundClub();
  const applicant = await server.signUp('Ivo');
  await applicant.must('POST', `/clubs/${club.id}/join`);
  await openApp(admin, '/admin/members?show=requests');
  const approve = await screen.findByRole('button', { name: 'Approve Ivo' });

  network.goOffline();
  await waitFor(() => expect(approve).toBeDisabled());
  network.goOnline();
  await waitFor(() => expect(approve).toBeEnabled());
  await press('Reject Ivo');
  await screen.findByText('Reject Ivo?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Reject' }).at(-1));

  await screen.findByText('No requests waiting');
  expect((await applicant.must('GET', '/me')).memberships).toMatchObject([{ status: 'rejected' }]);
});
