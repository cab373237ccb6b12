import { toAsciiDigits } from './identifiers';

/** ₹10 crore, the largest amount that the server takes. */
export const MAX_PAISE = 10_000_000_000;

/** Groups digits the Indian way: 186400 becomes `1,86,400`. */
export function formatNumber(value) {
  const [whole, fraction] = String(value).split('.');
  const grouped = whole.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** Paise as the text of an amount field: `1,86,400` or `1,86,400.50`. */
export function formatAmount(paise) {
  const remainder = Math.abs(paise) % 100;
  const rupees = formatNumber(Math.trunc(Math.abs(paise) / 100));
  return remainder === 0 ? rupees : `${rupees}.${String(remainder).padStart(2, '0')}`;
}

export function formatMoney(paise) {
  return `${paise < 0 ? '−' : ''}₹${formatAmount(paise)}`;
}

/**
 * Reads rupees as people type them (`40000`, `₹ 40,000.50`, `Rs. 500/-`). Returns paise, or null.
 * A comma must be followed by a group of three digits in the end, so `40,50` is refused and not read as 4,050.
 */
export function parseAmount(text) {
  const cleaned = toAsciiDigits(text).replace(/^(₹|rs\.?|inr|रु\.?)|\/-$/gi, '');
  const match = /^(\d{1,12}|\d{1,3}(?:,\d{2,3}){0,4},\d{3})(?:\.(\d{0,2}))?$/.exec(cleaned);
  if (!match) return null;
  return Number(match[1].replaceAll(',', '')) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
}

/** Reads a plain decimal number such as a weight, or returns null. */
export function parseDecimal(text) {
  const cleaned = toAsciiDigits(text);
  return /^\d{1,9}(\.\d*)?$/.test(cleaned) ? Number(cleaned) : null;
}

/** Rounded half up, as on the server. */
export function applyPercent(paise, percent) {
  return Math.floor((paise * percent + 50) / 100);
}
