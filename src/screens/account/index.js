import { CompanyScreen } from './CompanyScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { SettingsScreen } from './SettingsScreen';
import { TeamScreen } from './TeamScreen';

export const accountScreens = {
  Company: CompanyScreen,
  DeleteAccount: DeleteAccountScreen,
  Devices: DevicesScreen,
  ProfileSetup: ProfileSetupScreen,
  Settings: SettingsScreen,
  Team: TeamScreen,
};
