export { blocksDuring, blocksIn, listBlocks, listBlockSeries, listClosures, wantedTimes } from './blockRows';
export { type BlockTime, courtTimesOf, liftBlock, liftBlockTimes, storeBlockTimes } from './blockTimes';
export { addCourt, addCourts, courtsOf, findCourt, listCourts, saveCourt } from './courtRows';
export { courtsData } from './personalData';
export { publishSlots } from './publishing';
export { createSeries } from './series';
