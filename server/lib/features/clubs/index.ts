export { checkSettings, clubColumns, createClub, searchClubs } from './clubs';
