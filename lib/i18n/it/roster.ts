import type { roster as english } from '../en/roster';

export const roster: typeof english = {
  bringIn: 'Importa l’elenco dei membri',
  bringInHint: 'Da un foglio di calcolo. Ricevono un’e-mail ed entrano senza approvazione',
  intro:
    'Porta qui i tuoi membri da un foglio di calcolo. Ognuno riceve un’e-mail con un link ed entra senza approvazione né password.',
  empty: 'Porta qui il tuo club',
  add: 'Aggiungi persone',
  noMail:
    'Questo server non può inviare e-mail, quindi nessuno può confermare un indirizzo. Condividi invece un link di invito che approva in anticipo.',
  proveFirst: 'Prima conferma il tuo indirizzo. Solo dopo puoi invitare altri per e-mail.',
  progress: '%{joined} su %{total} sono dentro',
  queued: { one: 'Resta 1 e-mail da inviare', other: 'Restano %{count} e-mail da inviare' },
  dailyCap: 'Ne partono al massimo %{max} al giorno, le altre seguono da sole.',
  show: {
    waiting: 'In attesa',
    joined: 'Dentro',
  },
  nobody: {
    waiting: 'Nessuno è in attesa',
    joined: 'Non è ancora entrato nessuno',
  },
  mail: {
    none: 'Nessuna e-mail',
    queued: 'E-mail in partenza',
    sent: 'Invito inviato',
    reminded: 'Promemoria inviato',
  },
  lasts: 'La voce viene cancellata il %{day} se non entra.',
  invite: 'Invia l’invito',
  remind: 'Invia l’unico promemoria',
  remindAll: { one: 'Scrivi a 1 persona in attesa', other: 'Scrivi a %{count} in attesa' },
  remindQuestion: 'Scrivere adesso?',
  remindWarning:
    'Ogni persona riceve al massimo l’invito e un promemoria, quindi lascia passare qualche giorno.',
  send: 'Invia',
  reminded: { one: '1 e-mail in partenza', other: '%{count} e-mail in partenza' },
  remove: 'Togli dall’elenco',
  removeQuestion: 'Togliere %{name} dall’elenco?',
  removeWarning:
    'La voce viene cancellata e il suo link smette di funzionare. Chi è già dentro resta membro.',
  removed: '%{name} non è più nell’elenco',
  source: {
    hint: 'Un elenco con nomi e indirizzi e-mail, e con livelli e rating se li hai. Le altre colonne non vengono mai salvate.',
    pick: 'Scegli un file CSV o XLSX',
    paste: 'Incolla righe da un foglio di calcolo',
    check: 'Controlla queste righe',
  },
  preview: {
    ready: 'Pronti',
    problems: 'Esclusi',
    columns: 'Colonne',
    unused: 'Non usata',
    column: 'Colonna %{number}',
    row: 'Riga %{row}',
    another: 'Ricomincia',
    mailNow: 'Invia subito l’invito',
    confirm: { one: 'Aggiungi 1 persona', other: 'Aggiungi %{count} persone' },
    ratingsOnly: 'Salva i rating iniziali',
    added: { one: '1 persona aggiunta all’elenco', other: '%{count} persone aggiunte all’elenco' },
  },
  fields: {
    name: 'Nome',
    lastName: 'Cognome',
    email: 'E-mail',
    level: 'Livello',
    rating: 'Rating iniziale',
  },
  problems: {
    no_email: 'Manca l’indirizzo e-mail. Usa un link di invito',
    bad_email: '“%{cause}” non è un indirizzo e-mail',
    no_name: 'Manca il nome',
    bad_name: '“%{cause}” non va bene come nome: usa da 2 a 40 caratteri',
    bad_level: '“%{cause}” non è principiante, intermedio o avanzato. Correggilo o non usare quella colonna',
    bad_rating:
      '“%{cause}” non è un rating da %{lowestRating} a %{highestRating}. Correggilo o non usare quella colonna',
    shared_email: 'Stesso indirizzo della riga %{cause}. Ogni persona deve avere il suo',
    already_member: 'È già membro',
    already_listed: 'È già nell’elenco',
  },
};
