import { formatPhone } from '../../lib/identifiers';

/** @param {import('../../api/generated/client').BrokerClient} client */
export function describeClient(t, { phone, vehicleCount }) {
  return [phone && formatPhone(phone), vehicleCount > 0 && t('clients.truckCount', { count: vehicleCount })]
    .filter(Boolean)
    .join(' · ');
}
