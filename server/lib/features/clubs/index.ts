export { clubColumns, createClub, searchClubs } from './clubs';
