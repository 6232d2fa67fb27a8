export { loadVisibleImage, removePhoto, replacePhoto, storeImage } from './images';
export { imagesData } from './personalData';
