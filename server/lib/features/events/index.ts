export { comingEntriesOf, dropFromLineUps, withdrawEntriesOf, withdrawTeam } from './lineUps';
export { changeEvents, createEvents, type PlannedEvent } from './organising';
export { eventsData } from './personalData';
export { eventsOnCourts, listEvents, playersByEvent, readEvent, registeredEvents } from './reading';
export { register, withdraw } from './registering';
