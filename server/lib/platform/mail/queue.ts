import { type Generated, sql } from 'kysely';

import type { Moment } from '../context';
import type { Instant, Json } from '../database/columns';
import type { Db } from '../database/tables';
import { secondsAfter, settleRows } from '../dueRows';
import type { Mail, Mailer } from '../services';
import { MAIL_CLAIM_SECONDS, MAILS_PER_BATCH, sendInTurn } from './sending';

declare module '../database/tables' {
  interface Tables {
    /** Mail that is written and waits to be sent. A row goes once its mail is taken, refused for good, or expired. */
    queuedMails: {
      id: Generated<string>;
      subjectId: string | null;
      address: string;
      mail: Json<Omit<Mail, 'to'>>;
      attempts: Generated<number>;
      dueAt: Instant;
      expiresAt: Instant;
    };
  }
}

interface QueuedMail {
  mail: Mail;
  /** The row that the mail is about, by which it can be found or withdrawn. */
  subjectId?: string;
  dueAt: string;
  expiresAt: string;
}

/** Queues mail in the caller's transaction. It leaves within seconds of being due, and is retried until it expires. */
export async function queueMails(db: Db, mails: readonly QueuedMail[]) {
  const rows = mails.map(({ mail: { to, ...mail }, ...rest }) => ({ ...rest, address: to, mail }));
  await sql`insert into queued_mails (subject_id, address, mail, due_at, expires_at)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as queued ("subjectId" uuid, address text, mail jsonb, "dueAt" timestamptz, "expiresAt" timestamptz)`.execute(
    db,
  );
}

/** Withdraws the mail that has not left yet, to an address or about some rows. */
export async function withdrawMails(db: Db, which: { address: string } | { subjectIds: readonly string[] }) {
  await db
    .deleteFrom('queuedMails')
    .where(
      'address' in which
        ? sql<boolean>`address = ${which.address}`
        : sql<boolean>`subject_id = any(${which.subjectIds}::uuid[])`,
    )
    .execute();
}

/** Claims the next queued mails, and gives the work of sending them. A server that dies leaves them to fall due again. */
export async function claimQueuedMails(moment: () => Moment, mailer: Mailer) {
  const { db, now, nowIso } = moment();
  const due = db
    .selectFrom('queuedMails')
    .select('id')
    .where('dueAt', '<=', nowIso)
    .orderBy('dueAt')
    .limit(MAILS_PER_BATCH)
    .forUpdate()
    .skipLocked();
  const claimed = await db
    .updateTable('queuedMails')
    .set({ dueAt: secondsAfter(now, MAIL_CLAIM_SECONDS), attempts: sql`attempts + 1` })
    .where(sql<boolean>`id = any(array${due})`)
    .returning(['id', 'address', 'mail', 'expiresAt'])
    .execute();
  if (claimed.length === 0) return null;
  return async () => {
    const current = claimed.filter(({ expiresAt }) => expiresAt > nowIso);
    const mails = current.map(({ id, address, mail }) => ({ ids: [id], mail: { ...mail, to: address } }));
    const receipts = await sendInTurn(mailer, mails);
    await settleRows(
      moment(),
      'queuedMails',
      claimed.map(({ id }) => id),
      receipts,
    );
    return receipts;
  };
}
