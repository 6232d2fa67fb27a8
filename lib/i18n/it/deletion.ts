import type { deletion as english } from '../en/deletion';

export const deletion: typeof english = {
  title: 'Elimina account',
  intro: 'L’eliminazione è immediata e definitiva in tutti i tuoi club. Controlla prima cosa succede.',
  download: 'Scarica i miei dati',
  downloadHint: 'Tieni una copia di profilo, prenotazioni e partite in un file JSON.',
  account: 'Il tuo account',
  accountErased: 'Nome, e-mail, password, foto, impostazioni, notifiche, inviti e note vengono cancellati.',
  accountKept:
    'Partite e prenotazioni passate restano come «Ex membro», così i rating degli altri rimangono corretti.',
  groups: {
    cancelled: 'Da annullare',
    erased: 'Da cancellare',
    kept: 'Resta',
  },
  listing: 'Il tuo posto in classifica e nell’elenco dei membri',
  counts: {
    joinedSessions: {
      one: 'Il tuo posto in 1 sessione',
      other: 'I tuoi posti in %{count} sessioni',
    },
    registrations: {
      one: '1 iscrizione a un evento',
      other: '%{count} iscrizioni a eventi',
    },
    teams: {
      one: 'Il tuo posto in 1 squadra',
      other: 'I tuoi posti in %{count} squadre',
    },
    connections: {
      one: '1 contatto',
      other: '%{count} contatti',
    },
    matches: {
      one: '1 partita',
      other: '%{count} partite',
    },
    posts: {
      one: '1 notizia',
      other: '%{count} notizie',
    },
    moreBookings: { one: 'Un’altra prenotazione', other: 'Altre %{count} prenotazioni' },
  },
  closes: 'Non ci sono altri membri, quindi il club chiude e tutti i suoi dati vengono cancellati.',
  successor: 'Chi amministrerà il club',
  successorHint: 'Nessun altro amministra il club, quindi subentra un’altra persona.',
  candidate: '%{name} · %{level}, %{rating} · dal %{day}',
  takesOver: '%{name} diventa admin di %{club}.',
  removePosts: 'Rimuovi le mie notizie',
  removePostsHint: 'Altrimenti le notizie che hai scritto restano al club.',
  understood: 'Ho capito che non si può annullare',
  question: 'Eliminare il tuo account?',
  lastWarning: 'L’account di %{email} viene cancellato ora. Nessuno potrà recuperarlo.',
  confirm: 'Elimina per sempre',
  deleted: 'Il tuo account è stato eliminato',
  leave: {
    intro:
      'Mantieni l’account e gli altri club. Le tue partite restano con il tuo nome, e se torni ritrovi il tuo rating.',
    start: 'Lascia questo club',
    question: 'Lasciare %{club}?',
    warning: 'Le tue prossime prenotazioni vengono annullate ora. Per tornare dovrai iscriverti di nuovo.',
    confirm: 'Lascia',
    done: 'Hai lasciato %{club}',
  },
  close: {
    intro: 'Mantieni l’account e gli altri club.',
    start: 'Chiudi questo club',
    question: 'Chiudere %{club}?',
    warning: 'Campi, prenotazioni, partite, eventi e notizie vengono cancellati. Non si può annullare.',
    confirm: 'Chiudi per sempre',
    done: '%{club} è stato chiuso',
  },
  farewell: {
    erased: 'I tuoi dati sono stati cancellati dal server e da questo dispositivo.',
    cancelled: {
      one: '1 prenotazione è annullata e il campo è di nuovo libero.',
      other: '%{count} prenotazioni sono annullate e i campi sono di nuovo liberi.',
    },
    handedOver: 'Ora %{name} amministra %{club}.',
    closed: '%{club} è stato chiuso.',
    kept: { one: 'Resta 1 partita, come «Ex membro».', other: 'Restano %{count} partite, come «Ex membro».' },
    thanks: 'Grazie per aver giocato. Puoi registrarti di nuovo con lo stesso indirizzo e ripartire da zero.',
  },
  myData: 'I tuoi dati',
};
