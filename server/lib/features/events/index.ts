export { comingEntries, comingEntriesOf, dropFromLineUps } from './lineUps';
export { changeEvent, createEvent } from './organising';
export { withdrawEntry } from './places';
export { listEvents, readEvent, registeredEvents } from './reading';
export { register, withdraw } from './registering';
export { eventsData } from './personalData';
