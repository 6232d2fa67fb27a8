import type { matchNotices as english } from '../../en/notices/matches';

export const matchNotices: typeof english = {
  match: {
    toConfirm: '%{actor} ha registrato una partita contro di te. Il punteggio è giusto?',
    confirmed: 'La tua partita è confermata. Guarda come cambia il tuo rating',
    disputed: '%{actor} ha contestato la tua partita. Deciderà un admin',
    toRule: 'Una partita contestata aspetta la tua decisione',
    voided: 'Una tua partita è stata annullata e non conta',
  },
};
