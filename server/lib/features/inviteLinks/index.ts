export { createLink, findLink, followLink, listLinks, revokeLink } from './links';
export { inviteLinksData } from './personalData';
