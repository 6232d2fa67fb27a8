import type { schedule as english } from '../en/schedule';

export const schedule: typeof english = {
  title: 'Mi agenda',
  view: 'Qué mostrar',
  upcoming: 'Próximo',
  past: 'Pasado',
  calendar: 'Calendario',
  nothingUpcoming: 'Nada previsto',
  nothingUpcomingMessage: 'Aquí aparecen tus reservas, partidos y eventos.',
  noBooking: 'No tienes pista reservada',
  seeWhatIsFree: 'Mira qué hay libre',
  nothingPast: 'Aún no has jugado',
  nothingThatDay: 'No tienes nada este día.',
  marked: 'juegas',
  bookCourt: 'Reservar pista',
  singles: 'Partido individual',
  doubles: 'Partido de dobles',
  nextUp: 'Lo próximo',
};
