import type { Mail, Mailer, Receipt } from '../services';
import { MailFailure } from './failure';

export const MAILS_PER_BATCH = 20;
/** Long enough for a whole batch through a slow mail server. */
export const MAIL_CLAIM_SECONDS = 300;

/** Sends one mail after another. Once the mail server itself fails, the rest are not tried. */
export async function sendInTurn(mailer: Mailer, mails: { ids: string[]; mail: Mail }[]) {
  const receipts = new Map<string, Receipt>();
  let outage: Receipt | undefined;
  for (const { ids, mail } of mails) {
    let receipt: Receipt = outage ?? { status: 'taken' };
    if (!outage) {
      await mailer.send(mail).catch((error: Error) => {
        const kind = error instanceof MailFailure ? error.kind : 'server';
        receipt = { status: kind === 'never' ? 'refused' : 'later', cause: error.message };
        if (kind === 'server') outage = receipt;
      });
    }
    for (const id of ids) receipts.set(id, receipt);
  }
  return receipts;
}
