import type { matchNotices as english } from '../../en/notices/matches';

export const matchNotices: typeof english = {
  match: {
    toConfirm: '%{actor} ha anotado un partido contra ti. ¿Es correcto el resultado?',
    confirmed: 'Tu partido está confirmado. Mira cómo cambia tu puntuación',
    disputed: '%{actor} ha impugnado tu partido. Lo decidirá un admin',
    toRule: 'Un partido impugnado espera tu decisión',
    voided: 'Uno de tus partidos se ha anulado y no cuenta',
  },
};
