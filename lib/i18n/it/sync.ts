import type { syncErrors as englishErrors } from '@/types/errors/sync';

import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  updating: 'Aggiornamento…',
  saved: 'La tua ultima modifica è stata salvata',
  notSaved: 'La tua ultima modifica non è stata salvata. Riprova',
  clash: 'Un’altra persona ha appena cambiato «%{field}»',
  clashTo: 'Un’altra persona ha appena cambiato «%{field}» in «%{value}»',
  useTheirs: 'Usa la sua modifica',
};

export const syncErrors: typeof englishErrors = {
  outcome_unknown: 'La connessione è caduta prima della risposta. Quando torna, vedrai se è stato salvato',
  changed_since: 'È stato salvato, ma nel frattempo è cambiato. Controlla com’è ora',
  changed_meanwhile:
    'Qualcuno lo ha cambiato mentre modificavi. Se salvi, la tua modifica sostituisce la sua',
};
