import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

const OTHERS = { withheld: "Other people's addresses" };

export const rosterData = personalData({
  sections: (me) => ({
    rosterEntries: sql`select club_id, name, email, level, rating, mails from roster_entries
      where user_id = ${me} or email = (select email from users where id = ${me} and email_proven_at is not null)`,
  }),
  fates: {
    'rosterEntries.userId': { fate: 'erase', export: 'rosterEntries' },
    'rosterEntries.addedBy': { fate: 'keep', export: OTHERS },
    'rosterEntries.mailAskedBy': { fate: 'keep', export: OTHERS },
    'rosterMails.senderId': { fate: 'keep', export: OTHERS },
  },
});
