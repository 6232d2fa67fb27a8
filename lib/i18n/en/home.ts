export const home = {
  greeting: 'Hi, %{name}',
  book: 'Book a court',
  sessions: 'Join a session',
  invite: 'Invite a friend',
  setUp: {
    title: 'Get your club playing',
    courts: {
      label: 'Add your courts',
      detail: 'Members can book as soon as there is one',
    },
    hours: {
      label: 'Check the opening hours',
      detail: 'And how long a booking may last',
    },
    members: {
      label: 'Bring in your players',
      detail: 'Share a link to the club',
    },
  },
};
