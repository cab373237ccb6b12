import { canCarryLoads, canPostLoads } from '../../lib/roles';

/** The shortcuts on Home, most important first. */
export const HOME_SHORTCUTS = [
  { route: 'PostLoad', icon: 'add', isShown: canPostLoads },
  { route: 'Fleet', icon: 'bus-outline', isShown: canCarryLoads },
];
