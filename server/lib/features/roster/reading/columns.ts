import { foldForSearch } from '@/lib/rules/search';
import type { RosterColumns } from '@/types/roster';

import { HEAD_LINES, type Line } from './sheet';

// English, Spanish, Italian and German, as `lettersOf` spells them.
const HEADERS = {
  wholeName:
    /^((full|display|member|player|your)name|nameandsurname|(nombre|nome)(completo|[ye]?(apellidos?|cognome))|(apellidos|cognome)[ye]?(nombre|nome)|nominativo|vorundnachname|vollstandigername|spielername|namevorname)$/,
  name: /^(name|nombres?|nome|member|player|socio|miembro|jugadora?|giocatore|atleta|mitglied|spieler(in)?)$/,
  firstName: /^(first(name)?|givenname|forename|vorname|nombredepila)$/,
  lastName: /^(last(name)?|familyname|surname|(primer)?apellidos?1?|cognome|nachname|familienname)$/,
  email: /mail|correo|postaelettronica|^username$/,
  level: /^((skill|playing|player)?level|nivel(dejuego)?|livello(digioco)?|(spiel)?niveau|spielstarke)$/,
  rating: /^((starting|start|club|elo)?rating|elo|points|puntos|puntuacion|punti|punteggio|punkte|wertung)$/,
};
type Header = keyof typeof HEADERS;

/** A parent's or another contact's address is not the member's. */
const SOMEONE_ELSE = /parent|guardian|emergency|tutor|padre|madre|genitore|eltern|label|type/;

export const lettersOf = (text: string) => foldForSearch(text.replace(/\(.*\)/, '')).replace(/ /g, '');

const hasAddress = (cell = '') => cell.includes('@');

function headerKindsIn({ cells }: Line) {
  const names = cells.map(lettersOf);
  return Object.values(HEADERS).filter((header) => names.some((name) => header.test(name))).length;
}

/** Splits a sheet at its header: the first row near the top that names the most fields. */
export function splitAtHeader(lines: Line[]) {
  const head = lines.slice(0, HEAD_LINES).map((line) => ({
    kinds: line.cells.some(hasAddress) ? 0 : headerKindsIn(line),
    isTable: line.cells.filter(Boolean).length > 1,
  }));
  const most = Math.max(1, ...head.map(({ kinds }) => kinds));
  const at = head.findIndex(
    ({ kinds, isTable }, index) => kinds === most && (isTable || most > 1 || index === 0),
  );
  return { header: lines[at]?.cells ?? [], body: lines.slice(at + 1) };
}

/** Finds the columns by their headers. A list with no header has its addresses, and the names beside them. */
export function guessColumns(header: string[], body: Line[]): RosterColumns {
  const names = header.map(lettersOf);
  const find = (kind: Header) => {
    const index = names.findIndex((name) => HEADERS[kind].test(name));
    return index < 0 ? null : index;
  };

  const indexes = Array.from({ length: widthOf(header, body) }, (_, index) => index);
  const filled = (test: (cell?: string) => boolean) =>
    indexes.filter((index) => body.some(({ cells }) => test(cells[index])));
  const withAddresses = filled(hasAddress);
  const isOwnAddress = (name = '') => HEADERS.email.test(name) && !SOMEONE_ELSE.test(name);
  const email =
    withAddresses.find((index) => isOwnAddress(names[index])) ?? withAddresses[0] ?? find('email');
  const rest = { email, level: find('level'), rating: find('rating') };

  const [whole, name, first, last] = [find('wholeName'), find('name'), find('firstName'), find('lastName')];
  // "Name" is the last name beside "Vorname", and the first one beside "Surname".
  if (first !== null && (last ?? name) !== null) return { ...rest, name: first, lastName: last ?? name };
  if (whole !== null) return { ...rest, name: whole, lastName: null };
  if ((name ?? first ?? last) !== null) return { ...rest, name: name ?? first, lastName: last };

  const withWords = filled((cell = '') => /\p{L}/u.test(cell)).filter(
    (index) => ![...withAddresses, ...Object.values(rest)].includes(index),
  );
  const [unnamed = null, beside] = withWords;
  const isPair = header.length === 0 && unnamed !== null && beside === unnamed + 1;
  return { ...rest, name: unnamed, lastName: isPair ? beside : null };
}

export const widthOf = (header: string[], body: Line[]) =>
  body.reduce((widest, { cells }) => Math.max(widest, cells.length), header.length);
