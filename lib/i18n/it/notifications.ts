import type { notifications as english } from '../en/notifications';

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
  types: {
    booking: {
      reminder: 'Promemoria: giochi su %{court}, %{when}',
      cancelled: 'La prenotazione di %{court}, %{when}, è stata annullata',
    },
    session: {
      joined: '%{actor} partecipa alla sessione su %{court}, %{when}',
      left: '%{actor} ha lasciato la sessione su %{court}, %{when}',
      removed: 'Non fai più parte della sessione su %{court}, %{when}',
      placeFreed: 'Si è liberato un posto nella sessione su %{court}, %{when}',
      openedByConnection: '%{actor} cerca con chi giocare su %{court}, %{when}',
    },
    slot: {
      freed: '%{court} è di nuovo disponibile, %{when}',
    },
    match: {
      toConfirm: '%{actor} ha registrato una partita contro di te. Il punteggio è giusto?',
      confirmed: 'La tua partita è confermata. Guarda come cambia il tuo rating',
      disputed: '%{actor} ha contestato la tua partita. Deciderà un admin',
      toRule: 'Una partita contestata aspetta la tua decisione',
      voided: 'Una tua partita è stata annullata e non conta',
    },
    event: {
      reminder: 'Promemoria: %{event} inizia %{when}',
      changed: 'Ci sono novità su %{event}. Controlla i dettagli',
      cancelled: 'Evento annullato: %{event}, %{when}',
      promoted: 'Si è liberato un posto: ora partecipi a %{event}',
      teamRegistered: 'La tua squadra %{team} si è iscritta a %{event}',
      teamWithdrawn: 'La tua squadra %{team} è stata ritirata da %{event}',
    },
    team: {
      invited: '%{actor} ti invita nella squadra %{team}',
      joined: '%{actor} ora fa parte della squadra %{team}',
      removed: 'Non fai più parte della squadra %{team}',
      captained: 'Ora guidi tu la squadra %{team}',
    },
    membership: {
      requested: '%{actor} chiede di entrare in %{club}',
      approved: 'Ora fai parte di %{club}! La tua richiesta è stata approvata',
      promoted: 'Ora sei admin di %{club}',
    },
    connection: {
      requested: '%{actor} vuole aggiungerti ai contatti',
      accepted: '%{actor} ora è tra i tuoi contatti',
    },
    member: {
      reported: 'C’è una segnalazione su %{user} da esaminare',
    },
    news: {
      published: 'Novità dal club: %{news}',
    },
    invitation: {
      received: '%{actor} ti invita a giocare %{when}',
      accepted: '%{actor} ha accettato il tuo invito per %{when}',
      declined: '%{actor} non può giocare %{when}',
      withdrawn: 'L’invito a giocare %{when} è stato ritirato',
      courtBooked: '%{actor} ha prenotato il campo per la vostra partita, %{when}',
    },
  },
  teamDeleted: 'La tua squadra con %{actor} è stata eliminata',
  deletedTeamWithdrawn: 'La tua squadra è stata ritirata da %{event}',
  cancelledBy: '%{actor} ha annullato la prenotazione di %{court}, %{when}',
  cancelledBecause: '%{actor} ha annullato la prenotazione di %{court}, %{when}: %{reason}',
};
