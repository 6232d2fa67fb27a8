import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import { languageSchema } from '@/types/people';
import { ROSTER } from '@/types/roster';

import { invitationLetter, refusalPage } from './letters';
import { seal, unseal } from '../../platform/access/seals';
import type { ClubChange, Moment } from '../../platform/context';
import { queueMails, withdrawMails } from '../../platform/mail/queue';
import type { Settings } from '../../platform/services';

/** An address has not refused, and has had neither its two mails from this club nor its entry's. */
export const mayBeMailed = sql<boolean>`roster_entries.mails < ${ROSTER.mailsPerEntry}
  and not exists (select from roster_refusals where address_digest = roster_entries.address_digest)
  and (select count(*) from roster_mails
    where address_digest = roster_entries.address_digest and club_id = roster_entries.club_id) < ${ROSTER.mailsPerEntry}`;

/** How many more mails both the club and the account may send in these 24 hours. */
export async function roomForMails({ db, now }: Moment, clubId: string, senderId: string) {
  const since = subHours(now, 24).toISOString();
  const { sent } = await db
    .selectNoFrom(
      sql<number>`greatest(
        (select count(*) from roster_mails where club_id = ${clubId} and queued_at > ${since}),
        (select count(*) from roster_mails where sender_id = ${senderId} and queued_at > ${since}))::integer`.as(
        'sent',
      ),
    )
    .executeTakeFirstOrThrow();
  return Math.max(0, ROSTER.mailsPerDay - sent);
}

/** Queues as many of the mails that an admin asked for as the daily caps allow. It needs that admin's lock too. */
export async function queueAskedMails(change: ClubChange, settings: Settings, senderId: string) {
  const { db, club, nowIso } = change;
  const asked = db
    .selectFrom('rosterEntries')
    .select('id')
    .where('clubId', '=', club.id)
    .where('mailAskedBy', '=', senderId)
    .orderBy('searchName')
    .orderBy('id')
    .limit(await roomForMails(change, club.id, senderId));
  const entries = await db
    .updateTable('rosterEntries')
    .set({ mailAskedBy: null, mails: sql`mails + 1` })
    .where('id', 'in', asked)
    .returning(['id', 'email', 'addressDigest', 'mails', 'expiresAt'])
    .execute();
  if (entries.length === 0) return;

  await sql`insert into roster_mails (club_id, sender_id, address_digest, queued_at)
    select ${club.id}, ${senderId}, unnest(${entries.map(({ addressDigest }) => addressDigest)}::text[]), ${nowIso}`.execute(
    db,
  );
  const { language } = await db
    .selectFrom('users')
    .select('language')
    .where('id', '=', senderId)
    .executeTakeFirstOrThrow();
  await queueMails(
    db,
    entries.map(({ id, email, addressDigest, mails, expiresAt }) => {
      const letter = invitationLetter(language, {
        club: club.name,
        isReminder: mails > 1,
        welcomeUrl: `${settings.publicUrl}/welcome/${seal(settings, 'roster welcome', id)}`,
        unsubscribeUrl: `${settings.publicUrl}/api/roster-refusals/${seal(settings, 'roster refusal', language + addressDigest)}`,
      });
      return { mail: { to: email, ...letter }, subjectId: id, dueAt: nowIso, expiresAt };
    }),
  );
}

function readRefusal(settings: Settings, token: string) {
  const subject = unseal(settings, 'roster refusal', token);
  return { language: languageSchema.parse(subject.slice(0, 2)), addressDigest: subject.slice(2) };
}

export const askAboutRefusing = (settings: Settings, token: string) =>
  refusalPage(readRefusal(settings, token).language, 'question');

/** Stops all roster mail to an address, from every club and for good. */
export async function refuseMail({ db }: Moment, settings: Settings, token: string) {
  const { language, addressDigest } = readRefusal(settings, token);
  await db
    .insertInto('rosterRefusals')
    .values({ addressDigest })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const entries = await db
    .updateTable('rosterEntries')
    .set({ mailAskedBy: null })
    .where('addressDigest', '=', addressDigest)
    .returning('id')
    .execute();
  await withdrawMails(db, { subjectIds: entries.map(({ id }) => id) });
  return refusalPage(language, 'refused');
}
