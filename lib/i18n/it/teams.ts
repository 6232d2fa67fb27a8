import type { teams as english } from '../en/teams';

export const teams: typeof english = {
  title: 'Le mie squadre',
  team: 'Squadra',
  create: 'Nuova squadra',
  createConfirm: 'Crea squadra',
  created: 'Squadra creata',
  createdWithInvites: 'Squadra creata. Ogni persona entra quando accetta.',
  name: 'Nome della squadra',
  emptyTitle: 'Ancora nessuna squadra',
  emptyMessage:
    'Creane una e invita le persone con cui giochi. Chi la guida la iscrive agli eventi a squadre.',
  players: {
    one: '1 componente',
    other: '%{count} componenti',
  },
  awaiting: {
    one: '1 invito in sospeso',
    other: '%{count} inviti in sospeso',
  },
  captain: 'Capitano',
  invited: 'Inviti',
  statuses: {
    pending: 'Nessuna risposta',
    declined: 'Ha rifiutato',
  },
  invite: 'Invita membri',
  inviteSent: 'Inviti mandati',
  invitedBy: '%{name} ti invita in questa squadra',
  acceptLabel: 'Accetta l’invito in %{team}',
  declineLabel: 'Rifiuta l’invito in %{team}',
  joined: 'Ora fai parte di %{team}',
  rename: 'Rinomina la squadra',
  removeLabel: 'Rimuovi %{name}',
  removeTitle: 'Rimuovere %{name}?',
  shortHanded: 'Se la squadra resta in pochi per un evento, viene ritirata.',
  leave: 'Lascia la squadra',
  leaveTitle: 'Lasciare %{team}?',
  successor: 'La guida passa a %{name}.',
  delete: 'Elimina squadra',
  deleteTitle: 'Eliminare %{team}?',
  deleteMessage: 'Avviseremo chi ne fa parte e sarà ritirata dai prossimi eventi.',
};
