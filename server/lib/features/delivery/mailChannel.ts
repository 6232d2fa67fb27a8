import { translators } from '@/lib/i18n/translator';

import { alertFor } from './alerts';
import type { Channel, Delivery } from './deliveries';
import { unsubscribePathOf } from './unsubscribing';
import { composeLetter } from '../../platform/mail/letter';
import { MAIL_CLAIM_SECONDS, MAILS_PER_BATCH, sendInTurn } from '../../platform/mail/sending';
import type { Mail, Mailer, Settings } from '../../platform/services';

const SUBJECT_MAX = 120;

/** One mail with all of a member's notices, oldest first. */
function mailOf(first: Delivery, all: Delivery[], settings: Settings): Mail {
  const { publicUrl: origin = '' } = settings;
  const { language, userId, email } = first;
  const { t } = translators[language];
  const lead = alertFor(first);
  const headline = [...`${lead.title}: ${lead.message}`.replace(/\s+/g, ' ')];
  const notice = headline.slice(0, SUBJECT_MAX).join('') + (headline.length > SUBJECT_MAX ? '…' : '');
  const hasSeveralClubs = all.some(({ clubId }) => clubId !== first.clubId);
  const unsubscribeUrl = origin + unsubscribePathOf(settings, userId);
  const letter = composeLetter({
    language,
    subject: all.length > 1 ? t('notifications.andMore', { notice, more: all.length - 1 }) : notice,
    passages: all.map((delivery) => {
      const { title, message, url } = alertFor(delivery, origin);
      return {
        text: hasSeveralClubs ? `${title}: ${message}` : message,
        link: { label: t('notifications.mail.open'), url },
      };
    }),
    footer: {
      text: t('notifications.mail.why', { club: lead.title }),
      link: { label: t('notifications.mail.stop'), url: unsubscribeUrl },
    },
  });
  return { ...letter, to: email ?? '', unsubscribeUrl };
}

export const mailChannel = (mailer: Mailer, settings: Settings): Channel => ({
  name: 'mail',
  batchSize: MAILS_PER_BATCH,
  claimSeconds: MAIL_CLAIM_SECONDS,
  send: (deliveries) =>
    sendInTurn(
      mailer,
      deliveries.flatMap((delivery) => {
        const theirs = deliveries.filter(({ userId }) => userId === delivery.userId);
        if (theirs[0] !== delivery) return [];
        return { ids: theirs.map(({ id }) => id), mail: mailOf(delivery, theirs, settings) };
      }),
    ),
});
