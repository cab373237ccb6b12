import { formatDay, toIndiaDate } from '../../lib/dates';

/** @typedef {import('../../api/generated/client').Contract} Contract */

/** @param {Contract} contract */
export function deriveContractStatus({ status, validTo }) {
  return ['proposed', 'active'].includes(status) && validTo < toIndiaDate() ? 'expired' : status;
}

/** @param {Contract} contract */
export function formatValidity({ validFrom, validTo }) {
  return `${formatDay(validFrom)} – ${formatDay(validTo)}`;
}

/** @param {Contract} contract */
export function getOtherOrg(contract, orgId) {
  return contract.shipperOrgId === orgId ? contract.provider : contract.shipper;
}
