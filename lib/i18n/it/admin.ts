import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  title: 'Area admin',
  waiting: {
    one: '%{count} cosa in attesa',
    other: '%{count} cose in attesa',
  },
  tiles: {
    requests: 'Richieste',
    disputes: 'Contestazioni',
    reports: 'Segnalazioni',
  },
  sections: {
    waiting: 'In attesa',
    play: 'Sulla sabbia',
    people: 'Persone',
    club: 'Il club',
  },
  pages: {
    courts: 'Campi',
    hours: 'Orari e prenotazioni',
    blocks: 'Chiusure dei campi',
    events: 'Eventi',
    members: 'Membri',
    links: 'Link di invito',
    news: 'Notizie',
    club: 'Dati del club',
    audit: 'Registro attività',
  },
  members: {
    search: 'Cerca per nome',
    invitedBy: 'Invito di %{name}',
    since: 'Membro da %{month}',
    approve: 'Approva',
    approved: '%{name} ora fa parte del club',
    noRequests: 'Nessuna richiesta in attesa',
    noRequestsHint: 'Qui compare chi chiede di entrare.',
    reject: {
      action: 'Rifiuta',
      title: 'Rifiutare %{name}?',
      message: 'Vedrà che la richiesta non è stata accettata.',
      done: 'Richiesta rifiutata',
    },
    promote: {
      action: 'Nomina admin',
      title: 'Nominare admin %{name}?',
      message: 'Un admin può cambiare tutto nel club, anche il tuo ruolo.',
      done: '%{name} ora è admin',
    },
    demote: {
      action: 'Togli il ruolo di admin',
      title: 'Togliere il ruolo di admin a %{name}?',
      message: 'L’iscrizione resta. Solo un admin può ridare il ruolo.',
      done: '%{name} non è più admin',
    },
    remove: {
      action: 'Rimuovi dal club',
      title: 'Rimuovere %{name} dal club?',
      message:
        'Le sue prenotazioni e iscrizioni future vengono annullate ed esce dalla classifica. Le partite restano.',
      done: '%{name} non fa più parte del club',
    },
    profile: 'Vedi profilo',
  },
  audit: {
    empty: 'Ancora niente',
    emptyHint: 'Qui resta traccia di ciò che cambiano gli admin.',
    actions: {
      member: {
        approved: 'Richiesta approvata',
        rejected: 'Richiesta rifiutata',
        removed: 'Membro rimosso',
        promoted: 'Ruolo di admin assegnato',
        demoted: 'Ruolo di admin tolto',
      },
      report: {
        closed: 'Segnalazione chiusa',
      },
      club: {
        changed: 'Impostazioni del club modificate',
      },
      link: {
        revoked: 'Link di invito revocato',
      },
      court: {
        added: 'Campo aggiunto',
        changed: 'Campo modificato',
        deactivated: 'Campo chiuso',
      },
      block: {
        added: 'Orario chiuso',
        removed: 'Chiusura rimossa',
      },
      booking: {
        cancelled: 'Prenotazione annullata',
      },
      match: {
        confirmed: 'Partita confermata',
        voided: 'Partita annullata',
      },
      event: {
        created: 'Evento creato',
        changed: 'Evento modificato',
        cancelled: 'Evento annullato',
      },
      news: {
        posted: 'Notizia pubblicata',
        changed: 'Notizia modificata',
        deleted: 'Notizia eliminata',
      },
    },
  },
};
