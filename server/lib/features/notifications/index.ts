export {
  closePastQuestions,
  dropAdminNotices,
  dropNewsNotices,
  dropNoticesOf,
  markAnswered,
} from './answers';
export { countUnread, listInbox, markRead, notificationsFor } from './inbox';
export { notify, notifyEach } from './notify';
export { notificationsData } from './personalData';
