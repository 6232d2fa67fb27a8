import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  contact: 'Contatti',
  operator: 'Per contattare chi gestisce questo server: %{contact}',
  noOperator: 'Chi gestisce questo server non ha indicato un contatto. Chiedi a un admin del tuo club.',
  privacy: {
    stored: {
      title: 'Cosa viene salvato',
      text: 'Nome, e-mail, livello, foto, impostazioni e un hash della password. I tuoi accessi e i token di notifica dei tuoi telefoni. Ciò che fai in un club: prenotazioni, partite, contatti, inviti, squadre, iscrizioni, notizie e segnalazioni. Il telefono ne tiene una copia per l’uso offline finché non esci.',
    },
    seen: {
      title: 'Chi lo vede',
      text: 'I membri del tuo club vedono nome, foto, livello, rating, prenotazioni e partite. Chi gestisce questo server può leggerne il database. E-mail e notifiche passano dai servizi che le consegnano.',
    },
    deletion: {
      title: 'Eliminare l’account',
      text: 'Nelle Impostazioni puoi scaricare i tuoi dati ed eliminare l’account. Profilo, accessi, notifiche, contatti, inviti e note vengono cancellati subito, e le prossime prenotazioni annullate.',
    },
    kept: {
      title: 'Cosa resta',
      text: 'Partite, prenotazioni passate e registro degli admin restano legati a un identificativo e compaiono come «Ex membro», perché ne dipendono i rating degli altri e lo storico del club. Chi ha giocato con te potrebbe ancora riconoscerti. Le tue notizie restano, se non scegli di rimuoverle.',
    },
    backups: {
      title: 'Backup',
      text: 'Un backup fatto prima dell’eliminazione contiene ancora i tuoi dati, finché chi gestisce questo server non lo cancella.',
    },
    crashes: {
      title: 'Segnalazioni di errori',
      text: 'L’app sul telefono può inviare errori e dati del dispositivo a Firebase Crashlytics di Google. L’app non aggiunge nome, e-mail o identificativo dell’account. La versione web non ne invia.',
    },
  },
  terms: {
    account: {
      title: 'Il tuo account',
      text: 'Ogni account è di una sola persona. Non condividere la password. Puoi lasciare un club o eliminare l’account quando vuoi.',
    },
    conduct: {
      title: 'Fair play',
      text: 'Registra risultati veri e annulla i campi che non userai. Molestie e contenuti offensivi non sono ammessi. Puoi bloccare o segnalare un membro, e gli admin possono rimuoverlo.',
    },
    service: {
      title: 'Il tuo club',
      text: 'Ogni club stabilisce regole e quote, e risponde dei suoi campi ed eventi. L’app non gestisce pagamenti e a volte può non essere disponibile.',
    },
  },
};
