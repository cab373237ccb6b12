/** The org types that can take each side of a booking or a contract. */
export const ORG_TYPES_BY_SIDE = {
  shipper: ['shipper', 'transport_company', 'agent_broker'],
  provider: ['fleet_owner', 'transport_company', 'agent_broker'],
};
