import { canCarryLoads, canPostLoads, hasAnyRole } from '../../lib/roles';

/** The shortcuts on Home, most important first. */
export const HOME_SHORTCUTS = [
  { route: 'PostLoad', icon: 'add', isShown: canPostLoads },
  { route: 'PostFleet', icon: 'megaphone-outline', isShown: canCarryLoads },
  { route: 'Clients', icon: 'people-outline', isShown: (user) => hasAnyRole(user, 'broker') },
  { route: 'Appointments', icon: 'calendar-outline', isShown: canCarryLoads },
  { route: 'WatchList', icon: 'boat-outline', isShown: () => true },
  { route: 'Fleet', icon: 'bus-outline', isShown: canCarryLoads },
  { route: 'Contracts', icon: 'document-text-outline', isShown: () => true },
  { route: 'Directory', icon: 'search-outline', isShown: () => true },
];
