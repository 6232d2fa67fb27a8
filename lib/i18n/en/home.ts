export const home = {
  greeting: 'Hi, %{name}',
  book: 'Book a court',
  sessions: 'Join a session',
  invite: 'Invite a friend',
};
