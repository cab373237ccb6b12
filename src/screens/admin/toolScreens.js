export { ReinstateBar } from './ReinstateBar';
