import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Ciao, %{name}',
  book: 'Prenota un campo',
  sessions: 'Unisciti a una sessione',
  invite: 'Invita qualcuno',
};
