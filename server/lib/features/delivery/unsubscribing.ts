import { sql } from 'kysely';

import { translators } from '@/lib/i18n/translator';
import { escapeHtml } from '@/lib/rules/html';
import type { Language } from '@/types/people';

import { seal, unseal } from '../../platform/access/seals';
import { BUTTON_STYLE, htmlPage } from '../../platform/mail/html';
import { notFound } from '../../platform/refusal';
import type { Services, Settings } from '../../platform/services';
import { transact } from '../../platform/transactions';

export const unsubscribePathOf = (settings: Settings, userId: string) =>
  `/api/unsubscribe/${seal(settings, 'unsubscribe', userId)}`;

const readerOf = ({ settings, database }: Services, token: string) =>
  database.db
    .selectFrom('users')
    .select(['id', 'language'])
    .where('id', '=', unseal(settings, 'unsubscribe', token))
    .executeTakeFirstOrThrow(notFound);

function page(language: Language, step: 'offer' | 'done') {
  const { t } = translators[language];
  const title = t(`notifications.mail.${step}Title`);
  const button = `<form method="post"><button style="${BUTTON_STYLE}">${escapeHtml(t('notifications.mail.stop'))}</button></form>`;
  const words = `<h1>${escapeHtml(title)}</h1><p>${escapeHtml(t(`notifications.mail.${step}Message`))}</p>`;
  return htmlPage(language, title, step === 'offer' ? words + button : words);
}

/** Scanners follow every link in a mail, so this page only offers. */
export const unsubscribeOffer = async (services: Services, token: string) =>
  page((await readerOf(services, token)).language, 'offer');

export async function unsubscribe(services: Services, token: string) {
  const { id, language } = await readerOf(services, token);
  await transact(services, { userIds: [id] }, ({ db }) =>
    db
      .updateTable('users')
      .set({ mutedNotifications: sql`array_append(array_remove(muted_notifications, 'email'), 'email')` })
      .where('id', '=', id)
      .where('deletionRequestedAt', 'is', null)
      .execute(),
  );
  return page(language, 'done');
}
