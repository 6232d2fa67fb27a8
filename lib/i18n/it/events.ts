import type { eventErrors as englishErrors } from '@/types/errors/events';

import type { events as english } from '../en/events';

export const events: typeof english = {};

export const eventErrors: typeof englishErrors = {
  event_in_past: 'Scegli un inizio che non sia già passato',
  deadline_after_start: 'Le iscrizioni devono chiudere entro l’inizio',
  capacity_below_registered: 'I posti non possono essere meno di quelli già occupati (%{count})',
  event_format_fixed: 'Formula e giocatori per squadra non possono cambiare se ci sono già iscrizioni',
  event_cancelled: 'Questo evento è stato annullato',
  event_started: 'Questo evento è già iniziato',
  registration_closed: 'Le iscrizioni a questo evento sono chiuse',
  not_registered: 'Non hai un’iscrizione a questo evento',
  team_needed: 'Questo evento è a squadre: scegline una delle tue',
  individual_event: 'Questo evento è individuale, non a squadre',
  captain_only: 'Può farlo solo chi guida la squadra',
  wrong_team_size: 'Questo evento richiede squadre di esattamente %{size}, e questa ne conta %{count}',
  player_already_entered: 'Qualcuno di questa squadra partecipa già all’evento con un’altra squadra',
  team_too_big: 'Una squadra può contare al massimo %{max} persone, compreso chi deve ancora rispondere',
  too_many_teams: 'Puoi guidare al massimo %{max} squadre. Prima eliminane una',
  team_invite_gone: 'Quell’invito in squadra non è più aperto',
  news_picture_gone: 'Quell’immagine non è più disponibile. Sceglila di nuovo',
};
