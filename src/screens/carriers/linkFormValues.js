import { omitBlank } from '../../components/form/useApiForm';
import { parseDecimal } from '../../lib/money';

/** The form's name for each request field that the server may refuse. */
export const FIELD_NAMES = {
  carrierId: 'kind',
  'settings.url': 'url',
  'settings.statusCodes': 'statusCodes',
  'settings.requestsPerMinute': 'requestsPerMinute',
  'settings.requestsPerDay': 'requestsPerDay',
  'settings.oauth.tokenUrl': 'tokenUrl',
  'settings.oauth.clientId': 'clientId',
};

/** Reads one `name: value` or `name=value` a line. Returns null if a line is neither. */
export function parsePairs(text) {
  const lines = text.split('\n').filter((line) => line.trim());
  const matches = lines.map((line) => /^\s*([^:=\s]+)\s*[:=]\s*(\S.*?)\s*$/.exec(line));
  return matches.includes(null) ? null : Object.fromEntries(matches.map((match) => match.slice(1)));
}

const formatPairs = (pairs = {}) =>
  Object.entries(pairs)
    .map(([name, value]) => `${name}: ${value}`)
    .join('\n');

/** @param {Partial<import('../../api/generated/client').CarrierLink>} link */
export function toFormValues({ kind = 'dcsa', isEnabled = true, settings = {}, yardNames }) {
  const { oauth } = settings;
  return {
    kind,
    isEnabled,
    url: settings.url ?? '',
    headers: '',
    queryParameters: formatPairs(settings.queryParameters),
    statusCodes: formatPairs(settings.statusCodes),
    requestsPerMinute: String(settings.requestsPerMinute ?? 10),
    requestsPerDay: String(settings.requestsPerDay ?? 6000),
    authentication: oauth?.authentication ?? 'none',
    tokenUrl: oauth?.tokenUrl ?? '',
    clientId: oauth?.clientId ?? '',
    clientSecret: '',
    scope: oauth?.scope ?? '',
    certificateThumbprint: oauth?.certificateThumbprint ?? '',
    yards: (settings.yards ?? []).map((yard) => ({ ...yard, name: yardNames[yard.yardId] })),
  };
}

/** @returns {import('../../api/generated/client').CarrierLinkInput} */
export function toLinkInput(carrierId, values) {
  const { kind, isEnabled, authentication, clientId } = values;
  const oauth = {
    authentication,
    clientId,
    tokenUrl: values.tokenUrl.trim(),
    scope: omitBlank(values.scope),
    certificateThumbprint: omitBlank(values.certificateThumbprint),
  };
  const settings =
    kind === 'edi'
      ? {
          statusCodes: parsePairs(values.statusCodes),
          yards: values.yards.map(({ yardId, code }) => ({ yardId, code })),
        }
      : {
          queryParameters: parsePairs(values.queryParameters),
          requestsPerMinute: parseDecimal(values.requestsPerMinute),
          requestsPerDay: parseDecimal(values.requestsPerDay),
          oauth: authentication === 'none' ? undefined : oauth,
        };
  return {
    carrierId,
    kind,
    isEnabled,
    settings: { ...settings, url: omitBlank(values.url) },
    headers: omitBlank(values.headers) && parsePairs(values.headers),
    clientSecret: omitBlank(values.clientSecret),
  };
}
