import { applyLegStep } from '../lib/legs';
import { hasReached } from '../lib/trips';

/** @typedef {import('../api/generated/client').Trip} Trip */

function applyItem(trip, { id, type, fields, occurredAt }) {
  const record = { id, ...fields, occurredAt, isPending: true };
  switch (type) {
    case 'step':
      if (trip.status === 'cancelled' || hasReached(trip, fields.status)) return trip;
      return { ...trip, status: fields.status, events: [...trip.events, { ...record, kind: 'status' }] };
    case 'leg':
      return applyLegStep(trip, record);
    case 'report':
      return { ...trip, events: [...trip.events, record] };
    case 'expense':
      return { ...trip, expenses: [...trip.expenses, record] };
    case 'pod':
      return { ...trip, pods: [...trip.pods, { ...record, capturedAt: occurredAt }] };
  }
}

/**
 * The trip as it will be once the waiting items have been sent. What they add is marked `isPending`.
 * @param {Trip} trip
 * @param {import('./queue').OutboxItem[]} items
 * @returns {Trip}
 */
export function applyWaitingItems(trip, items) {
  return items.filter((item) => item.tripId === trip.id && !item.refusalCode).reduce(applyItem, trip);
}

/**
 * The trip with the server's reply to an item of `type` in it.
 * @param {Trip} trip
 */
export function applyReply(trip, type, reply) {
  const listName = { expense: 'expenses', pod: 'pods' }[type];
  if (!listName) return reply;
  return { ...trip, [listName]: [...trip[listName].filter(({ id }) => id !== reply.id), reply] };
}
