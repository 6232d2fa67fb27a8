import { bookingNotices } from './booking';
import { clubNotices } from './club';
import { eventNotices } from './events';
import type { NoticeKind } from './kind';
import { matchNotices } from './matches';
import { memberNotices } from './members';
import { socialNotices } from './social';

const declared = {
  ...bookingNotices,
  ...clubNotices,
  ...eventNotices,
  ...matchNotices,
  ...memberNotices,
  ...socialNotices,
};

export type NotificationType = keyof typeof declared;

type WordingOf<Kind> = Kind extends { wording: (...given: never[]) => infer Key } ? Key & string : never;

export const noticeKinds: Record<
  NotificationType,
  NoticeKind<WordingOf<(typeof declared)[NotificationType]>>
> = declared;

const isNotificationType = (type: string): type is NotificationType => Object.hasOwn(declared, type);
export const notificationTypes = Object.keys(declared).filter(isNotificationType);
