import { sql } from 'kysely';

import type { User } from '@/types/account';
import { FORMER_MEMBER } from '@/types/constants';

import { dropCodes } from './codes';
import { deletionReceipt } from './letters';
import { mailPromptly } from './mailing';
import type { Requester } from './requester';
import type { Change } from '../../platform/context';
import { withdrawMails } from '../../platform/mail/queue';
import type { Services } from '../../platform/services';
import { reviewAccess } from '../../platform/transactions';

/** Leaves a bare id, shown as "Former member", and frees the address. */
export async function eraseAccount(change: Change, { id, email }: User) {
  const { db, nowIso } = change;
  await dropCodes(change, email);
  await withdrawMails(db, { address: email });
  // Others' stored replies may name them. A row that is being deleted already needs no waiting for.
  await sql`delete from idempotent_replies where (user_id, key) in (
    select user_id, key from idempotent_replies where strpos(reply, ${id}) > 0 for update skip locked)`.execute(
    db,
  );
  await sql`update users set
      email = null, email_proven_at = null, password_hash = null, last_network = null, photo_id = null,
      display_name = ${FORMER_MEMBER}, search_name = '', level = default, division = null, language = default,
      invites_from_connections_only = default, muted_notifications = default, deletion_requested_at = ${nowIso}
    where id = ${id}`.execute(db);
  reviewAccess(change, id);
}

/** Erases their mail that this server still holds, and says that the account is gone. It never fails. */
export async function sendReceipt({ mailer }: Services, { log }: Requester, { email, language }: User) {
  if (!mailer) return;
  await mailer.forget(email).catch((error: Error) => log.error(error.stack));
  await mailPromptly(mailer, log, email, deletionReceipt[language]);
}
