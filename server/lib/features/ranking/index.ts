export { readLadder } from './ladder';
export { addToLedger } from './ledger';
export { readProgress } from './progress';
export { finishReplay, isReplaying, previewVoid, removeFromLedger } from './voiding';
