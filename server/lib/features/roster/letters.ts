import { escapeHtml } from '@/lib/rules/html';
import type { Language } from '@/types/people';

import { BUTTON_STYLE, htmlPage } from '../../platform/mail/html';
import { composeLetter } from '../../platform/mail/letter';

// Fixed words: of what an admin typed, only the club's name is in the mail.
const en = {
  subject: (club: string) => `You are invited to ${club}`,
  reminder: (club: string) => `Your place in ${club} is still waiting`,
  text: (club: string) =>
    `${club} now books its courts and keeps its ladder in the Beach Volleyball Club app, and has put you on its list of members. You need no password.`,
  join: 'Join the club',
  personal: 'This link is for you alone, so do not pass it on.',
  why: 'An admin of the club gave this address. If you do nothing, it is erased within 90 days.',
  refuse: 'Refuse all such mail',
  question: 'No club on this server will be able to invite this address by mail again.',
  refused: 'Done. You will get no more invitations from this server.',
};

const WORDS: Record<Language, typeof en> = {
  en,
  es: {
    subject: (club) => `Te invitan a ${club}`,
    reminder: (club) => `Tu sitio en ${club} te sigue esperando`,
    text: (club) =>
      `${club} ya reserva sus pistas y lleva su ranking en la app Beach Volleyball Club, y te ha puesto en su lista de miembros. No necesitas contraseña.`,
    join: 'Unirme al club',
    personal: 'Este enlace es solo para ti: no lo reenvíes.',
    why: 'Un admin del club ha dado esta dirección. Si no haces nada, se borra en un plazo de 90 días.',
    refuse: 'No recibir más correos como este',
    question: 'Ningún club de este servidor podrá volver a invitar por correo a esta dirección.',
    refused: 'Hecho. No recibirás más invitaciones de este servidor.',
  },
  it: {
    subject: (club) => `Hai un invito da ${club}`,
    reminder: (club) => `Il tuo posto in ${club} ti aspetta ancora`,
    text: (club) =>
      `${club} ora prenota i campi e tiene la classifica nell’app Beach Volleyball Club, e ti ha messo nel suo elenco dei membri. Non serve una password.`,
    join: 'Entra nel club',
    personal: 'Questo link è solo per te: non inoltrarlo.',
    why: 'Un admin del club ha indicato questo indirizzo. Se non fai nulla, viene cancellato entro 90 giorni.',
    refuse: 'Non ricevere più e-mail come questa',
    question: 'Nessun club di questo server potrà più invitare questo indirizzo per e-mail.',
    refused: 'Fatto. Non riceverai altri inviti da questo server.',
  },
};

interface Invitation {
  club: string;
  isReminder: boolean;
  welcomeUrl: string;
  unsubscribeUrl: string;
}

export function invitationLetter(
  language: Language,
  { club, isReminder, welcomeUrl, unsubscribeUrl }: Invitation,
) {
  const words = WORDS[language];
  const letter = composeLetter({
    language,
    subject: isReminder ? words.reminder(club) : words.subject(club),
    passages: [
      { text: words.text(club), link: { label: words.join, url: welcomeUrl } },
      { text: words.personal },
    ],
    footer: { text: words.why, link: { label: words.refuse, url: unsubscribeUrl } },
  });
  return { ...letter, unsubscribeUrl };
}

export function refusalPage(language: Language, step: 'question' | 'refused') {
  const words = WORDS[language];
  const button = `<form method="post"><button style="${BUTTON_STYLE}">${escapeHtml(words.refuse)}</button></form>`;
  return htmlPage(
    language,
    words.refuse,
    `<p>${escapeHtml(words[step])}</p>${step === 'question' ? button : ''}`,
  );
}
