import { AcceptBidScreen } from './AcceptBidScreen';
import { BidScreen } from './BidScreen';
import { BookNowScreen } from './BookNowScreen';
import { LoadScreen } from './LoadScreen';
import { PostLoadScreen } from './PostLoadScreen';

export const loadScreens = {
  AcceptBid: AcceptBidScreen,
  Bid: BidScreen,
  BookNow: BookNowScreen,
  Load: LoadScreen,
  PostLoad: PostLoadScreen,
};
