export { rotationJobs } from './jobs';
export { changeRotation, finishRotation, playOn, startRotation } from './organising';
export { rotationsData } from './personalData';
export { dropFromRotations } from './players';
export { listRotationsUnderWay, readRotation, rotationsPlayedIn } from './reading';
export { confirmGames, enterScore } from './scoring';
