import { ProfileSetupScreen } from './ProfileSetupScreen';

export const accountScreens = {
  ProfileSetup: ProfileSetupScreen,
};
