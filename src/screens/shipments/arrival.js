import i18next from 'i18next';
import { getPortName, hasLanded } from '../../lib/shipments';

/**
 * `Due at Nhava Sheva: 18 Jan`. A line may give an ETA with no port.
 * @param {import('../../api/generated/client').ShipmentSummary} shipment
 */
export function describeArrival(shipment) {
  if (!shipment.eta) return i18next.t('track.noEta');
  const port = getPortName(shipment);
  return i18next.t(hasLanded(shipment) ? 'track.arrivedOn' : 'track.arrivesOn', {
    port: port ?? i18next.t('track.thePort'),
    date: shipment.eta,
  });
}
