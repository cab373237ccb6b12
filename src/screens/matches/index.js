import { FleetPostScreen } from './FleetPostScreen';
import { OwnFleetPostsScreen } from './OwnFleetPostsScreen';
import { PostFleetScreen } from './PostFleetScreen';
import { ReturnLoadsScreen } from './ReturnLoadsScreen';
import { SavedLanesScreen } from './SavedLanesScreen';

export const matchScreens = {
  FleetPost: FleetPostScreen,
  FleetPosts: OwnFleetPostsScreen,
  PostFleet: PostFleetScreen,
  ReturnLoads: ReturnLoadsScreen,
  SavedLanes: SavedLanesScreen,
};
