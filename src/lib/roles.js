/** @typedef {import('../api/generated/client').User} User */

/** @param {User} user */
export function hasAnyRole(user, ...roles) {
  return user.roles.some((role) => roles.includes(role));
}

/** @param {User} user */
export function canPostLoads(user) {
  return hasAnyRole(user, 'shipper', 'broker');
}

/** @param {User} user */
export function canCarryLoads(user) {
  return hasAnyRole(user, 'fleet_provider', 'broker');
}
