export { deleteNews, editNews, listNews, postNews, readNews, removeNewsBy } from './posts';
export { deleteSparePictures } from './sparePictures';
export { newsData } from './personalData';
