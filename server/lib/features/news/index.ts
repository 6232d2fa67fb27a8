export { deleteNews, editNews, listNews, postNews, readNews, removeNewsBy } from './posts';
export { newsData } from './personalData';
