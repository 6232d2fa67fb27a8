export { addPicture, deleteSparePictures, loadLogo, removeLogo, replaceLogo } from './clubImages';
export { loadVisibleImage, removePhoto, replacePhoto } from './images';
export { imagesData } from './personalData';
