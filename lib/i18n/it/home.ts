import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Ciao, %{name}',
  book: 'Prenota un campo',
  sessions: 'Unisciti a una sessione',
  invite: 'Invita qualcuno',
  setUp: {
    title: 'Fai partire il tuo club',
    courts: {
      label: 'Aggiungi i campi',
      detail: 'Ne basta uno per iniziare a prenotare',
    },
    hours: {
      label: 'Controlla gli orari',
      detail: 'E quanto può durare una prenotazione',
    },
    members: {
      label: 'Porta i tuoi giocatori',
      detail: 'Condividi un link al club',
    },
  },
};
