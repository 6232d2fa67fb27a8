export { namesOf } from './names';
