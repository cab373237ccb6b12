import { formatPhone } from '../../lib/identifiers';

/** A person's name, or their number until they give one. */
export function formatPersonName({ name, phone }) {
  return name || formatPhone(phone);
}
