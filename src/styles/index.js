export { default as layout } from './layout';
export { default as sheetOf } from './sheetOf';
export { default as statusFills } from './statusFills';
