import i18next from 'i18next';

/** @param {import('../api/generated/client').Notification} notification */
export function describeAlert({ kind, params }) {
  return i18next.t([`alerts.${kind}`, 'alerts.unknown'], { replace: params });
}
