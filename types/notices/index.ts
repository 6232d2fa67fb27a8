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
export const noticeKinds: Record<NotificationType, NoticeKind> = declared;
