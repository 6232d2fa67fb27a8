import type { Language } from '@/types/people';

import type { Mail } from '../../platform/services';

export type Letter = Omit<Mail, 'to'>;

export const codeLetter = (language: Language, code: string, minutes: number): Letter =>
  ({
    en: {
      subject: 'Your Beach Volleyball Club code',
      text: `Your code is ${code}\n\nIt works once, for ${minutes} minutes.\nIf you did not ask for it, ignore this e-mail.\n`,
    },
    es: {
      subject: 'Tu código de Beach Volleyball Club',
      text: `Tu código es ${code}\n\nSirve una sola vez, durante ${minutes} minutos.\nSi no lo has pedido, ignora este correo.\n`,
    },
    it: {
      subject: 'Il tuo codice per Beach Volleyball Club',
      text: `Il tuo codice è ${code}\n\nVale una sola volta, per ${minutes} minuti.\nSe non lo hai chiesto tu, ignora questa e-mail.\n`,
    },
  })[language];

// It leaves out the new address, since a mistyped old one belongs to a stranger.
export const addressChangedLetter: Record<Language, Letter> = {
  en: {
    subject: 'Your Beach Volleyball Club address has changed',
    text: 'The account that used this address now uses another.\nIf it is your account and you did not change it, tell an admin of your club at once.\n',
  },
  es: {
    subject: 'Tu dirección en Beach Volleyball Club ha cambiado',
    text: 'La cuenta que usaba esta dirección ahora usa otra.\nSi es tu cuenta y no la has cambiado tú, avisa cuanto antes a un admin de tu club.\n',
  },
  it: {
    subject: 'Il tuo indirizzo in Beach Volleyball Club è cambiato',
    text: 'L’account che usava questo indirizzo ora ne usa un altro.\nSe è il tuo account e non lo hai cambiato tu, avvisa subito un admin del tuo club.\n',
  },
};

export const deletionReceipt: Record<Language, Letter> = {
  en: {
    subject: 'Your Beach Volleyball Club account is deleted',
    text: 'Your account has been deleted, and this address is no longer stored.\nYour past matches and bookings now read "Former member".\n',
  },
  es: {
    subject: 'Tu cuenta de Beach Volleyball Club se ha eliminado',
    text: 'Tu cuenta se ha eliminado y ya no guardamos esta dirección.\nEn tus partidos y reservas anteriores ahora pone "Antiguo miembro".\n',
  },
  it: {
    subject: 'Il tuo account Beach Volleyball Club è stato eliminato',
    text: 'Il tuo account è stato eliminato e questo indirizzo non è più conservato.\nNelle tue partite e prenotazioni passate ora compare "Ex membro".\n',
  },
};
