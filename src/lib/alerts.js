import i18next from 'i18next';

/** In Hindi, a param such as `originHi` replaces `origin`, where the place has a Hindi name. */
function localizeParams(params) {
  if (i18next.language !== 'hi') return params;
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, params[`${name}Hi`] ?? value]),
  );
}

/** @param {import('../api/generated/client').Notification} notification */
export function describeAlert({ kind, params }) {
  return i18next.t([`alerts.${kind}`, 'alerts.unknown'], { replace: localizeParams(params ?? {}) });
}
