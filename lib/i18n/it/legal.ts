import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  contact: 'Contatti',
  operator: 'Per contattare chi gestisce questo server: %{contact}',
  noOperator: 'Chi gestisce questo server non ha indicato un contatto. Chiedi a un admin del tuo club.',
  privacy: {
    stored: {
      title: 'Cosa viene salvato',
      text: 'Nome, e-mail, livello, categoria, foto, impostazioni e un hash della password. I tuoi accessi e un’impronta della rete da cui hai fatto l’ultimo, perché nessun estraneo possa chiuderti fuori. Ciò che fai in un club: la richiesta di ingresso e la sua nota, prenotazioni e nomi degli ospiti, gruppi settimanali, partite, rotazioni, contatti, inviti, squadre, iscrizioni, notizie e segnalazioni. Il telefono ne tiene una copia per l’uso offline finché non esci.',
    },
    seen: {
      title: 'Chi lo vede',
      text: 'I membri del tuo club vedono nome, foto, livello, categoria, rating, prenotazioni e partite, e gli admin possono scaricarli come foglio di calcolo. Gli admin vedono la tua e-mail solo se la condividi o se l’hanno messa loro nell’elenco. I nomi degli ospiti sono visibili ai giocatori della prenotazione e agli admin, e vengono cancellati 30 giorni dopo il gioco; in una rotazione li vede il club. Chi gestisce questo server può leggerne il database.',
    },
    alerts: {
      title: 'Avvisi, e-mail e calendari',
      text: 'Se attivi gli avvisi, l’indirizzo che il browser o il telefono fornisce per riceverli resta salvato finché non esci da lì. Gli avvisi sono recapitati dal produttore del browser o del telefono (Apple, Google, Mozilla o Microsoft). Quelli del browser sono cifrati e solo il tuo dispositivo può leggerli; quelli dell’app passano da Apple o Google, che possono vederne il testo. Le cose urgenti che nessun avviso ti ha portato arrivano al tuo indirizzo confermato, e puoi disattivarle. Se crei un link per il calendario, chi lo ha, compreso il fornitore del calendario, vede quando e dove giochi; non nomina nessun altro.',
    },
    roster: {
      title: 'Se un club ti ha messo in elenco',
      text: 'Un admin può mettere nome, e-mail, livello e rating nell’elenco del club per invitarti. Ricevi al massimo due e-mail. La voce viene cancellata dopo 90 giorni se non entri, altrimenti quando lasci il club o elimini l’account. Un’impronta del tuo indirizzo resta per 90 giorni per contare quelle e-mail, e per sempre se le rifiuti.',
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
      title: 'File del server e backup',
      text: 'Un server con il database integrato riscrive i suoi file entro un giorno dall’eliminazione, così che non resti traccia di te. Con un server PostgreSQL separato, i dati cancellati possono restare nei suoi file e registri finché chi lo gestisce non li ripulisce. Un backup fatto prima dell’eliminazione conserva i tuoi dati finché non viene cancellato.',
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
