import { BidScreen } from './BidScreen';
import { AcceptBidScreen, BookNowScreen } from './BookingScreens';
import { LoadScreen } from './LoadScreen';
import { PostLoadScreen } from './PostLoadScreen';

export const loadScreens = {
  AcceptBid: AcceptBidScreen,
  Bid: BidScreen,
  BookNow: BookNowScreen,
  Load: LoadScreen,
  PostLoad: PostLoadScreen,
};
