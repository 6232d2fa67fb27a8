export { checkSettings, createClub, saveSettings, searchClubs } from './clubs';
