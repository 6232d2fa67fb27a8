export {
  closePastQuestions,
  dropAdminNotices,
  dropNewsNotices,
  dropNoticesOf,
  markAnswered,
} from './answers';
export { countUnread, listInbox, markRead, notificationsAt, notificationsFor } from './inbox';
export { type InboxKey, notify, notifyEach } from './notify';
export { notificationsData } from './personalData';
