import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Hola, %{name}',
  book: 'Reservar pista',
  sessions: 'Unirme a una sesión',
  invite: 'Invitar a alguien',
  setUp: {
    title: 'Pon tu club en marcha',
    courts: {
      label: 'Añade tus pistas',
      detail: 'En cuanto haya una, ya se podrá reservar',
    },
    hours: {
      label: 'Revisa los horarios',
      detail: 'Y cuánto puede durar una reserva',
    },
    members: {
      label: 'Trae a tu gente',
      detail: 'Comparte un enlace al club',
    },
  },
};
