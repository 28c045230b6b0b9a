export { default as layout } from './layout';
