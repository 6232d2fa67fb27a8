export { matchJobs } from './jobs';
export { getMatch, listMatches, listMatchesToConfirm } from './matchRows';
export { answerMatch } from './moves';
export { settledReads } from './overdue';
export { recordMatch } from './recording';
export { matchesData } from './personalData';
