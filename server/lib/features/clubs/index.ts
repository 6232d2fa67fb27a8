export { checkSettings, clubColumns, createClub, saveSettings, searchClubs } from './clubs';
