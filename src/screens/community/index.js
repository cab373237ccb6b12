import { DirectoryScreen } from './DirectoryScreen';
import { ProfileScreen } from './ProfileScreen';

export const communityScreens = {
  Directory: DirectoryScreen,
  Profile: ProfileScreen,
};
