import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Hola, %{name}',
  book: 'Reservar pista',
  sessions: 'Unirme a una sesión',
  invite: 'Invitar a alguien',
};
