export { createLink, findLink, followLink, listLinks, revokeLink, revokeLinksOf } from './links';
export { inviteLinksData } from './personalData';
