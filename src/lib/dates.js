import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import utc from 'dayjs/plugin/utc';
import i18next from 'i18next';

dayjs.extend(utc);

// India has no daylight saving, so a fixed offset is exact and needs no time zone data from Hermes.
const INDIA_OFFSET_MINUTES = 330;
const DATE_FORMAT = 'YYYY-MM-DD';

/** An instant, or a `YYYY-MM-DD` date, as a dayjs value whose fields read as India's wall clock. */
export function toIndiaTime(value = new Date()) {
  const isDate = typeof value === 'string' && value.length === DATE_FORMAT.length;
  const wallClock = isDate ? dayjs.utc(value) : dayjs.utc(value).add(INDIA_OFFSET_MINUTES, 'minute');
  return wallClock.locale(i18next.language);
}

/** The `YYYY-MM-DD` date in India of an instant, moved by `dayCount` days. */
export function toIndiaDate(value = new Date(), dayCount = 0) {
  return toIndiaTime(value).add(dayCount, 'day').format(DATE_FORMAT);
}

/** The instant of a wall-clock time on a `YYYY-MM-DD` date in India. */
export function toIndiaInstant(date, time = '00:00') {
  return new Date(`${date}T${time}:00+05:30`);
}

/** `Today`, `Tomorrow`, `Yesterday`, `14 Jan`, or `14 Jan 2026` in another year. */
export function formatDay(value) {
  const [day, today] = [toIndiaTime(value).startOf('day'), toIndiaTime().startOf('day')];
  const key = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' }[day.diff(today, 'day')];
  return key ? i18next.t(key) : day.format(day.year() === today.year() ? 'D MMM' : 'D MMM YYYY');
}

export function formatGreeting() {
  const hour = toIndiaTime().hour();
  return i18next.t(hour < 12 ? 'greeting.morning' : hour < 17 ? 'greeting.afternoon' : 'greeting.evening');
}

/** `6:40 pm`, with a no-break space. */
export function formatTime(instant) {
  return toIndiaTime(instant).format('h:mm\u00a0a');
}

export function formatDayAndTime(instant) {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** The time alone for an instant today, and the day with the time otherwise. */
export function formatMoment(instant) {
  return toIndiaDate(instant) === toIndiaDate() ? formatTime(instant) : formatDayAndTime(instant);
}

/** `12 min`, `3 h` or `2 days`. */
export function formatDuration(milliseconds) {
  const minutes = Math.max(1, Math.round(milliseconds / 60_000));
  if (minutes < 60) return i18next.t('dates.minutes', { count: minutes });
  if (minutes < 48 * 60) return i18next.t('dates.hours', { count: Math.round(minutes / 60) });
  return i18next.t('dates.days', { count: Math.round(minutes / (24 * 60)) });
}

export function formatAge(instant, now = Date.now()) {
  const age = dayjs(now).diff(instant);
  return age < 45_000
    ? i18next.t('dates.justNow')
    : i18next.t('dates.ago', { duration: formatDuration(age) });
}

export function formatTimeLeft(instant, now = Date.now()) {
  return formatDuration(dayjs(instant).diff(now));
}
