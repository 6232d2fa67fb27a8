import type { deliveryErrors as englishErrors } from '@/types/errors/delivery';

import type { notifications as english } from '../en/notifications';
import { bookingNotices } from './notices/booking';
import { clubNotices } from './notices/club';
import { eventNotices } from './notices/events';
import { matchNotices } from './notices/matches';
import { memberNotices } from './notices/members';
import { socialNotices } from './notices/social';

export const notifications: typeof english = {
  title: 'Notifiche',
  bellUnread: {
    one: 'Notifiche, 1 da leggere',
    other: 'Notifiche, %{count} da leggere',
  },
  unread: 'Da leggere',
  markAllRead: 'Segna tutto come letto',
  emptyTitle: 'Tutto tranquillo',
  emptyMessage: 'Qui trovi inviti, risultati da confermare e promemoria.',
  emptyAction: 'Prenota un campo',
  leftClub: 'Non fai più parte di quel club',
  finishFormFirst: 'Riguarda un altro club. Prima salva o scarta le modifiche',
  deleted: '(non esiste più)',
  settings: {
    title: 'Notifiche',
    intro:
      'Quello che disattivi non arriva né in app né sul telefono. Ciò che aspetta una tua risposta resta nella Home.',
    bookings: {
      label: 'Prenotazioni',
      hint: 'Promemoria, annullamenti e chi si unisce alle tue sessioni',
    },
    matches: {
      label: 'Partite',
      hint: 'Risultati da confermare e come finiscono',
    },
    events: {
      label: 'Eventi',
      hint: 'Promemoria, modifiche e posti dalla lista d’attesa',
    },
    club: {
      label: 'Club',
      hint: 'Notizie, richieste e approvazioni',
    },
    social: {
      label: 'Membri',
      hint: 'Contatti, inviti e squadre',
    },
  },
  types: {
    ...bookingNotices,
    ...clubNotices,
    ...eventNotices,
    ...matchNotices,
    ...memberNotices,
    ...socialNotices,
  },
  andMore: '%{notice} (e ancora %{more})',
  versus: '%{one} contro %{other}',
  teamDeleted: 'La tua squadra con %{actor} è stata eliminata',
  deletedTeamWithdrawn: 'La tua squadra è stata ritirata da %{event}',
  cancelledBy: '%{actor} ha annullato la prenotazione di %{court}, %{when}',
  cancelledBecause: '%{actor} ha annullato la prenotazione di %{court}, %{when}: %{reason}',
};

export const deliveryErrors: typeof englishErrors = {};
