export { availabilityOf, nextFreeCourts } from './availability';
export { createBlocks, listBlocks, listBlockSeries, previewBlock, removeBlocks } from './blocks';
export { previewSettings, updateSettings } from './clubSettings';
export { addCourt, listCourts, previewDeactivation, updateCourt } from './courts';
export { courtsData } from './personalData';
export { courtsOf } from './courtRows';
export { createSeries } from './series';
