import type { syncErrors as englishErrors } from '@/types/errors/sync';

import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  updating: 'Actualizando…',
  saved: 'Tu último cambio sí se guardó',
  notSaved: 'Tu último cambio no se guardó. Vuelve a intentarlo',
  clash: 'Otra persona acaba de cambiar «%{field}»',
  clashTo: 'Otra persona acaba de cambiar «%{field}» a «%{value}»',
  useTheirs: 'Usar su cambio',
};

export const syncErrors: typeof englishErrors = {
  outcome_unknown: 'La conexión se perdió antes de la respuesta. Cuando vuelva, verás si se ha guardado',
  changed_since: 'Se guardó, pero ha cambiado desde entonces. Comprueba cómo está ahora',
  changed_meanwhile: 'Alguien ha cambiado esto mientras editabas. Si guardas, tu cambio sustituye al suyo',
};
