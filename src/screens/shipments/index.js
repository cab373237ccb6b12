import { TrackContainerScreen } from './TrackContainerScreen';
import { WatchListScreen } from './WatchListScreens';

export const shipmentScreens = {
  TrackContainer: TrackContainerScreen,
  WatchList: WatchListScreen,
};
