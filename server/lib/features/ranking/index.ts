export { keptLadders } from './keptLadders';
export { addToLedger, ratingStatesOf } from './ledger';
export { readProgress } from './progress';
export { finishReplay, isReplaying, previewVoid, removeFromLedger } from './voiding';
export { setStartingRating } from './startingRating';
