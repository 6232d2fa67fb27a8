import type { schedule as english } from '../en/schedule';

export const schedule: typeof english = {
  title: 'La mia agenda',
  view: 'Cosa mostrare',
  upcoming: 'In arrivo',
  past: 'Passato',
  calendar: 'Calendario',
  nothingUpcoming: 'Niente in programma',
  nothingUpcomingMessage: 'Qui trovi prenotazioni, partite ed eventi.',
  noBooking: 'Nessun campo prenotato',
  seeWhatIsFree: 'Guarda cosa è libero',
  nothingPast: 'Non hai ancora giocato',
  nothingThatDay: 'Niente in questo giorno.',
  marked: 'giochi',
  bookCourt: 'Prenota un campo',
  singles: 'Partita di singolo',
  doubles: 'Partita di doppio',
  nextUp: 'In arrivo',
};
