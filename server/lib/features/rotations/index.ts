export { rotationsData } from './personalData';
