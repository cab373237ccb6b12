import { canCarryLoads, canPostLoads, hasAnyRole } from '../../lib/roles';

/** The rows of the Account tab. Each is labelled by `accountLinks.<route>`. */
export const ACCOUNT_LINKS = [
  { route: 'ProfileSetup', icon: 'briefcase-outline', isShown: (user) => !user.org },
  { route: 'Fleet', icon: 'bus-outline', isShown: canCarryLoads },
  { route: 'FleetPosts', icon: 'megaphone-outline', isShown: canCarryLoads },
  { route: 'Profile', icon: 'star-outline', isShown: (user) => Boolean(user.org) },
  {
    route: 'PayoutAccount',
    icon: 'business-outline',
    isShown: (user) => canCarryLoads(user) || canPostLoads(user),
  },
  {
    route: 'Billing',
    icon: 'calculator-outline',
    isShown: (user) => canCarryLoads(user) || canPostLoads(user),
  },
  { route: 'ImportLoads', icon: 'document-attach-outline', isShown: canPostLoads },
  { route: 'ImportVehicles', icon: 'document-attach-outline', isShown: canCarryLoads },
  { route: 'CarrierLinks', icon: 'git-network-outline', isShown: (user) => hasAnyRole(user, 'admin') },
  { route: 'Notifications', icon: 'notifications-outline', isShown: () => true },
  { route: 'AlertSettings', icon: 'mail-outline', isShown: () => true },
];
