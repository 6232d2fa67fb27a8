export { availabilityOf, nextFreeCourts } from './availability';
