import { schema as accounts } from './001_accounts';
import { schema as clubs } from './002_clubs';
import { schema as booking } from './003_booking';
import { schema as matches } from './004_matches';
import { schema as social } from './005_social';
import { schema as events } from './006_events';
import { schema as delivery } from './007_delivery';

/** Run in order of name, once each. A released migration is never edited. */
export const migrations = {
  '001_accounts': accounts,
  '002_clubs': clubs,
  '003_booking': booking,
  '004_matches': matches,
  '005_social': social,
  '006_events': events,
  '007_delivery': delivery,
};
