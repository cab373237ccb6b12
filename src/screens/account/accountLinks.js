import { canCarryLoads, canPostLoads, hasAnyRole } from '../../lib/roles';

const isOwner = (user) => hasAnyRole(user, 'org_owner');
const isTrader = (user) => canCarryLoads(user) || canPostLoads(user);

/** The groups of rows of the Account tab. A row is labelled by `accountLinks.<route>`, and with no `isShown` is for everyone. */
const LINK_GROUPS = [
  [
    { route: 'Notifications', icon: 'notifications-outline' },
    { route: 'Support', icon: 'help-buoy-outline' },
    { route: 'Settings', icon: 'settings-outline', noteKey: 'settings.summary' },
  ],
  [
    { route: 'Fleet', icon: 'bus-outline', isShown: canCarryLoads },
    { route: 'FleetPosts', icon: 'megaphone-outline', isShown: canCarryLoads },
    { route: 'PayoutAccount', icon: 'business-outline', isShown: isTrader },
    { route: 'Billing', icon: 'calculator-outline', isShown: isTrader },
    { route: 'ImportLoads', icon: 'document-attach-outline', isShown: canPostLoads },
    { route: 'ImportVehicles', icon: 'document-attach-outline', isShown: canCarryLoads },
  ],
  [
    { route: 'ProfileSetup', icon: 'briefcase-outline', isShown: (user) => !user.org },
    { route: 'Company', icon: 'shield-checkmark-outline', isShown: isOwner },
    { route: 'Profile', icon: 'star-outline', isShown: (user) => Boolean(user.org) },
    { route: 'Team', icon: 'people-outline', isShown: isOwner },
    { route: 'PartnerAccess', icon: 'key-outline', isShown: isOwner },
  ],
];

/** @param {import('../../api/generated/client').User} user */
export function listLinkGroups(user) {
  return LINK_GROUPS.map((links) => links.filter(({ isShown }) => isShown?.(user) ?? true)).filter(
    (links) => links.length > 0,
  );
}
