const DEVANAGARI_ZERO = 0x966;

/** Converts Devanagari digits, and removes spaces and the invisible marks that pasting adds. */
export function toAsciiDigits(text) {
  return text
    .replace(/[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** `MH46BF2210` becomes `MH 46 BF 2210`. */
export function formatPlate(plate) {
  const match = /^([A-Z]{2})(\d{2})([A-Z]*)(\d{4})$/.exec(plate);
  const groups = match ? match.slice(1).filter(Boolean) : plate.match(/\d+|\D+/g);
  return groups.join(' ');
}

/** `CSQU3054383` becomes `CSQU 305438 3`. */
export function formatContainerNumber(number) {
  return number.replace(/^(\w{4})(\d{6})(\d)$/, '$1 $2 $3');
}

/** `+919876543210` becomes `+91 98765 43210`. */
export function formatPhone(phone) {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}

export function getInitials(name) {
  const words = name.split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map((word) => [...word][0].toUpperCase()).join('');
}
