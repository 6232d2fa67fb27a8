export { blocksDuring, blocksIn, listBlocks, listBlockSeries, listClosures, wantedTimes } from './blockRows';
export { courtTimesOf, liftBlock, liftBlockTimes, storeBlockTimes } from './blockTimes';
export { addCourt, addCourts, courtsOf, findCourt, listCourts, saveCourt } from './courtRows';
export { publishSlots } from './publishing';
export { createSeries } from './series';
