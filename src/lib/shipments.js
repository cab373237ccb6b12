import dayjs from 'dayjs';
import i18next from 'i18next';
import { formatDay, toIndiaDate } from './dates';
import { toAsciiDigits } from './identifiers';
import { getCityName } from './labels';

/** @typedef {import('../api/generated/client').Tracking} Tracking */
/** @typedef {import('../api/generated/client').ShipmentSummary} ShipmentSummary */
/** @typedef {import('../api/generated/client').VoyageEvent} VoyageEvent */

const FREE_DAY_NOTICE_DAYS = 2;
const LANDED_STAGES = ['arrived', 'discharged', 'gated_out', 'returned'];

const countDays = (from, to) => dayjs(toIndiaDate(to)).diff(toIndiaDate(from), 'day');

export function compactReference(text) {
  return toAsciiDigits(text).replace(/[-./]/g, '').toUpperCase();
}

/** @param {ShipmentSummary} shipment */
export function hasLanded({ stage }) {
  return LANDED_STAGES.includes(stage);
}

/** @param {ShipmentSummary} shipment */
export function getPortName({ dischargeCity, dischargePort }) {
  return dischargeCity ? getCityName(dischargeCity) : dischargePort;
}

/**
 * The props of a shipment's `Tag`: its free days once they run short, else its delay, else its stage.
 * @param {ShipmentSummary} shipment
 */
export function describeUrgency(shipment, now = new Date()) {
  const { stage, eta, firstEta, lastFreeDay } = shipment;
  const freeDayCount = lastFreeDay && stage !== 'returned' ? countDays(now, lastFreeDay) + 1 : Infinity;
  if (freeDayCount <= 0) return { tone: 'error', label: i18next.t('track.freeDaysOver') };
  if (freeDayCount <= FREE_DAY_NOTICE_DAYS + 1)
    return { tone: 'error', label: i18next.t('track.freeDaysLeft', { count: freeDayCount }) };
  const delay = eta && !hasLanded(shipment) ? countDays(firstEta, eta) : 0;
  if (delay > 0) return { tone: 'warning', label: i18next.t('track.daysLate', { count: delay }) };
  if (delay < 0) return { tone: 'success', label: i18next.t('track.daysEarly', { count: -delay }) };
  return {
    tone: stage === 'at_sea' ? 'info' : hasLanded(shipment) ? 'success' : 'neutral',
    label: i18next.t(`shipmentStage.${stage}`),
  };
}

/** @param {VoyageEvent} event */
function getEventTime({ occurredAt, localTime }) {
  return occurredAt ?? (localTime && `${localTime}Z`);
}

/**
 * The vessel's ports in order, and how far along them it is, from 0 to 1. Null without two ports.
 * @param {VoyageEvent[]} events
 */
export function describeVoyage(events, now = Date.now()) {
  const calls = events.filter(
    (event) =>
      ['DEPA', 'ARRI'].includes(event.code) &&
      event.locationCode &&
      event.localTime &&
      (event.mode ?? 'vessel') === 'vessel',
  );
  const ports = [...new Set(calls.map((call) => call.locationCode))];
  if (ports.length < 2) return null;
  const lastIndex = calls.findLastIndex((call) => call.classifier === 'actual');
  const [last, next] = [calls[lastIndex], calls[lastIndex + 1]];
  if (!last) return { ports, fraction: 0 };
  const [start, end] = [last, next ?? last].map((call) => dayjs(getEventTime(call)).valueOf());
  // An overdue vessel is drawn short of the port, since it has not been reported there.
  const legShare =
    last.code === 'DEPA' && end > start ? Math.min(0.9, Math.max(0, (now - start) / (end - start))) : 0;
  return { ports, fraction: Math.min(1, (ports.indexOf(last.locationCode) + legShare) / (ports.length - 1)) };
}

/** @param {VoyageEvent} event */
function describeVoyageEvent(event, ports) {
  const { code, mode, isEmpty, locationCode, vesselName, voyage } = event;
  const isActual = event.classifier === 'actual';
  const variant = code?.startsWith('GT') ? (isEmpty ? 'empty' : 'full') : mode;
  const tense = isActual ? 'voyageEvent' : 'expectedEvent';
  const fallback = event.description ?? i18next.t('track.lineStatus', { code: event.carrierCode });
  const place = ports[locationCode] ? getCityName(ports[locationCode]) : (event.locationName ?? locationCode);
  const vessel = ['LOAD', 'DEPA', 'ARRI'].includes(code) && [vesselName, voyage].filter(Boolean).join(' ');
  const date = event.occurredAt ?? event.localTime?.slice(0, 10);
  return {
    instant: getEventTime(event),
    state: isActual ? 'done' : 'upcoming',
    title: i18next.t([`${tense}.${code}_${variant}`, `${tense}.${code}`, `voyageEvent.${code}`], {
      defaultValue: fallback,
    }),
    note: [place, vessel].filter(Boolean).join(' · '),
    time: date && (isActual ? formatDay(date) : i18next.t('track.estimated', { date })),
  };
}

/** @param {import('../api/generated/client').LandEvent} event */
function describeLandEvent({ source, kind, place, city, occurredAt }) {
  return {
    instant: occurredAt,
    state: 'done',
    title: i18next.t(`landEvent.${source}.${kind}`),
    note: `${place} · ${getCityName(city)}`,
    time: formatDay(occurredAt),
  };
}

/**
 * One timeline of sea, gate, yard and road: what has happened in order of time, and then what is expected.
 * @param {Tracking} tracking
 */
export function buildTimeline({ events, landEvents, ports, containers }) {
  const entries = [
    ...events.map((event) => describeVoyageEvent(event, ports)),
    ...landEvents.map(describeLandEvent),
  ];
  const past = entries
    .filter(({ state }) => state === 'done')
    .sort((first, second) => dayjs(first.instant ?? 0).diff(second.instant ?? 0));
  const isAtSea = containers[0]?.lastEvent === 'DEPA' && containers[0].stage === 'at_sea';
  const present = isAtSea ? [{ state: 'current', title: i18next.t('shipmentStage.at_sea') }] : [];
  const expected = entries.filter(({ state }) => state === 'upcoming');
  return [...past, ...present, ...expected].map((entry, index) => ({ ...entry, id: String(index) }));
}

/**
 * What a tracked shipment tells about the load that will collect it: the day after the ship arrives.
 * @param {Tracking} tracking
 */
export function toLoadDraft({ reference, carrier, containers }, now = new Date()) {
  const [shipment] = containers;
  if (!shipment) return { shipmentReference: reference };
  const isSameKind = ({ equipment }) => equipment?.containerSize === shipment.equipment?.containerSize;
  return {
    ...shipment.equipment,
    origin: shipment.dischargeCity,
    count: containers.filter(isSameKind).length,
    pickupDate: toIndiaDate(dayjs(shipment.eta).isAfter(now) ? shipment.eta : now, 1),
    movement: 'import',
    shippingLine: carrier?.name,
    shipmentReference: reference,
  };
}
