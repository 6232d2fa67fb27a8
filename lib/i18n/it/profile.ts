import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  settings: 'Impostazioni',
  account: 'Account',
  schedule: 'La mia agenda',
  connections: 'Contatti',
  invitations: 'Inviti',
  teams: 'Squadre',
  more: 'Altro',
  switchClub: 'Cambia club o entra in un altro',
  nameAndLevel: 'Nome e livello',
  appearance: 'Aspetto',
  accent: 'Colori',
  accents: {
    sand: 'Sabbia',
    tide: 'Marea',
    palm: 'Palma',
    coral: 'Corallo',
  },
  otherMembers: 'Altri membri',
  connectionsOnly: 'Inviti solo dai contatti',
  connectionsOnlyHint: 'Gli altri possono comunque chiederti il contatto',
  blocked: 'Membri bloccati',
  about: 'I tuoi dati e i termini',
  password: {
    change: 'Cambia password',
    set: 'Imposta una password',
    current: 'Password attuale',
    currentHint: 'Non la ricordi? Esci, poi scegli «Password dimenticata?».',
    new: 'Nuova password',
    effect: 'Gli altri tuoi dispositivi verranno disconnessi.',
    dropped:
      'Il tuo indirizzo ora è confermato. La password precedente è stata rimossa e gli altri accessi chiusi, nel caso non fossero tuoi. Impostane una nuova o continua con i codici.',
    skip: 'Non ora',
    saved: 'Password salvata',
  },
  email: {
    title: 'Conferma l’e-mail',
    intro: 'Dimostra che %{email} è tuo. Così la password resta anche quando accedi con un codice.',
    confirm: 'Conferma',
    confirmed: 'La tua e-mail è confermata',
  },
};
