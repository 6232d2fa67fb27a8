import { alertOf } from '@/lib/i18n/notificationText';
import { linkTo } from '@/lib/rules/notices';

import type { Delivery } from './deliveries';

/** In any script this stays well inside the 4 kB that every push service takes. */
const MESSAGE_MAX = 400;

/** A delivery's words in its reader's language, and its link. */
export function alertFor(delivery: Delivery, origin = '') {
  const { title, message, data } = alertOf({ ...delivery, id: delivery.notificationId }, delivery.language);
  const characters = [...message];
  return {
    title,
    message: characters.length > MESSAGE_MAX ? `${characters.slice(0, MESSAGE_MAX).join('')}…` : message,
    data,
    url: origin + linkTo(data),
  };
}
