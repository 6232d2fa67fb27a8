export { exportCsv } from './exporting';
export { readUsage } from './usage';
