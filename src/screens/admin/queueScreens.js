export { AdminMoneyScreen } from './AdminMoneyScreen';
export { ReviewScreen } from './ReviewScreen';
