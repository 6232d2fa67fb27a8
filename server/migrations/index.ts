import { schema as accounts } from './001_accounts';
import { schema as clubs } from './002_clubs';
import { schema as booking } from './003_booking';
import { schema as matches } from './004_matches';
import { schema as social } from './005_social';
import { schema as events } from './006_events';
import { schema as delivery } from './007_delivery';
import { schema as platform } from './008_platform';
import { schema as blocks } from './009_blocks';
import { schema as addresses } from './010_addresses';
import { schema as bookings } from './011_bookings';
import { schema as agreedMatches } from './012_agreed_matches';
import { schema as alerts } from './013_alerts';
import { schema as rotations } from './014_rotations';
import { schema as roster } from './015_roster';
import { schema as matchReminders } from './016_match_reminders';

/** Run in order of name, once each. A released migration is never edited. */
export const migrations = {
  '001_accounts': accounts,
  '002_clubs': clubs,
  '003_booking': booking,
  '004_matches': matches,
  '005_social': social,
  '006_events': events,
  '007_delivery': delivery,
  '008_platform': platform,
  '009_blocks': blocks,
  '010_addresses': addresses,
  '011_bookings': bookings,
  '012_agreed_matches': agreedMatches,
  '013_alerts': alerts,
  '014_rotations': rotations,
  '015_roster': roster,
  '016_match_reminders': matchReminders,
};
