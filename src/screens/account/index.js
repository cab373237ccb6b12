import { CompanyScreen } from './CompanyScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { DevicesScreen, SettingsScreen } from './SettingsScreen';
import { TeamScreen } from './TeamScreen';
import { DeleteAccountScreen } from './deletionScreens';

export const accountScreens = {
  Company: CompanyScreen,
  DeleteAccount: DeleteAccountScreen,
  Devices: DevicesScreen,
  ProfileSetup: ProfileSetupScreen,
  Settings: SettingsScreen,
  Team: TeamScreen,
};
