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
  needsAnswer: 'In attesa di risposta',
  earlier: 'Tutto il resto',
  groups: {
    bookings: 'Prenotazione',
    matches: 'Risultato',
    events: 'Evento',
    club: 'Club',
    social: 'Membri',
    invitations: 'Invito',
  },
  offer: {
    turnOn: 'Attiva gli avvisi',
    turnedOn: 'Avvisi attivati',
    failed: 'Non è stato possibile attivare gli avvisi in questo browser. Riprova più tardi',
    notNow: 'Non ora',
    booking: 'Ricevi un promemoria e scopri subito se questa prenotazione viene annullata.',
    invitation: 'Scopri subito quando rispondono, anche con l’app chiusa.',
    unreached: 'Con l’app chiusa, ti perderesti un invito o una prenotazione annullata.',
    blocked:
      'Le notifiche sono bloccate per questo sito, quindi promemoria e inviti arrivano solo in app. Puoi consentirle nelle impostazioni del sito del browser.',
  },
  homeScreen: {
    intro: 'iPhone e iPad mostrano gli avvisi solo di un’app che sta sulla schermata Home.',
    share: 'Tocca Condividi nel menu del browser',
    add: 'Scegli «Aggiungi alla schermata Home»',
    open: 'Apri la nuova icona, accedi e attiva gli avvisi',
  },
  reach: {
    title: 'Con l’app chiusa',
    topics: 'Di cosa ti avvisiamo',
    on: 'Gli avvisi arrivano su questo dispositivo',
    off: 'Gli avvisi sono disattivati su questo dispositivo',
    failing: 'L’ultimo avviso non è arrivato su questo dispositivo',
    remindersOnly: 'Questo telefono mostra i promemoria. Gli altri avvisi arrivano con l’app aperta',
    unsupported: 'Questo browser non può mostrare avvisi',
    others: {
      one: 'Gli avvisi arrivano su un altro tuo dispositivo',
      other: 'Gli avvisi arrivano su altri %{count} tuoi dispositivi',
    },
    email: 'E-mail',
    emailHint: 'Le cose urgenti che non ti arrivano come avviso vanno a %{email}',
    unproven: 'Conferma il tuo indirizzo per ricevere le cose urgenti via e-mail',
    prove: 'Conferma il mio indirizzo',
    noMail: 'Questo server non invia e-mail',
    test: 'Inviami una prova',
    testSent: 'La prova è in arrivo',
  },
  clubReach: {
    title: 'Chi riceve le notizie urgenti',
    push: 'Con avviso',
    mail: 'Via e-mail',
    unreached: 'Solo in app',
    hint: 'I membri attivano gli avvisi o confermano l’indirizzo nelle Impostazioni.',
    noMail: 'Questo server non invia e-mail. Chi lo gestisce può configurarlo.',
  },
  mail: {
    open: 'Apri',
    why: 'Ricevi questa e-mail perché nell’app c’era qualcosa di urgente di %{club} ancora da leggere.',
    stop: 'Interrompi queste e-mail',
    offerTitle: 'Interrompere queste e-mail?',
    offerMessage: 'Inviti e annullamenti resteranno nell’app, e i codici di accesso verranno ancora inviati.',
    doneTitle: 'Queste e-mail sono disattivate',
    doneMessage: 'Puoi riattivarle nell’app, in Impostazioni, Notifiche.',
  },
  calendar: {
    title: 'Calendario',
    name: 'Beach volley',
    noCourt: 'Partita, ancora senza campo',
    intro:
      'Vedi prenotazioni, partite ed eventi nel tuo calendario. Una modifica può comparire dopo un giorno, quindi non vale come avviso.',
    start: 'Crea il link del calendario',
    private: 'Chi ha questo link può vedere quando giochi.',
    subscribe: 'Iscriviti',
    copy: 'Copia link',
    copied: 'Link copiato',
    replace: 'Nuovo link',
    replaceTitle: 'Creare un nuovo link?',
    end: 'Elimina link',
    endTitle: 'Eliminare questo link?',
    endMessage: 'I calendari che usano il link attuale non riceveranno più i tuoi impegni.',
    add: 'Aggiungi al calendario',
    cannotOpen: 'Impossibile aprire il calendario',
  },
  urgentNews: {
    label: 'Urgente',
    hint: 'Resta in evidenza nella Home per %{days} giorni e va via e-mail a chi non riceve l’avviso',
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
};

export const deliveryErrors: typeof englishErrors = {
  bad_push_address: 'Un browser si può raggiungere solo a un indirizzo HTTPS',
  too_many_tests: 'Puoi inviarti %{max} prove all’ora',
};
