export { default as layout } from './layout';
export { default as paint } from './paint';
