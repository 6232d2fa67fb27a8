import { fireEvent, openApp, screen, server, waitFor } from './support';

test('a join request lights the bell, and its row opens the requests and becomes read', async () => {
  const { club, admin } = await server.foundClub();
  const app = await openApp(admin);

  const cleo = await server.signUp('Cleo');
  await cleo.must('POST', `/clubs/${club.id}/join`);
  fireEvent.press(await screen.findByRole('button', { name: /Notifications, 1 unread/ }));
  fireEvent.press(await screen.findByText(`Cleo asks to join ${club.name}`));

  await waitFor(() => expect(app.getPathname()).toBe('/admin/members'));
  await waitFor(async () => expect(await admin.must('GET', '/notifications/unread')).toEqual({ count: 0 }));
});
