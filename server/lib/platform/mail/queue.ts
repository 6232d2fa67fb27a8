import { type Generated, sql } from 'kysely';

import type { Instant, Json } from '../database/columns';
import type { Db } from '../database/tables';
import type { Mail } from '../services';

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
