export { availabilityOf, type Grounds, groundsOf, nextFreeCourts } from './availability';
