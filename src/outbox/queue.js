import { isRefusal } from '../api/errors';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * @typedef {object} OutboxItem
 * @property {string} id Also its idempotency key.
 * @property {'step' | 'leg' | 'report' | 'expense' | 'pod'} type
 * @property {string} tripId
 * @property {string} tripReference
 * @property {string} occurredAt
 * @property {object} fields
 * @property {string[]} fileNames Kept files, in the order that its sender expects.
 * @property {string[]} uploadedUrls The URLs of the first files, as far as they have been uploaded.
 * @property {string} [refusalCode] Set once the server has refused it.
 */

/**
 * A durable queue that sends its items one at a time, in order. An item leaves storage only after the
 * server has answered it, so a crash at any point means sending it again under the same key.
 *
 * @param {object} options
 * @param {{ read: () => Promise<OutboxItem[]>, write: (items: OutboxItem[]) => Promise<void> }} options.storage
 * @param {(fileName: string) => Promise<string>} options.uploadFile
 * @param {(item: OutboxItem) => Promise<void>} options.sendItem
 * @param {(fileName: string) => void} options.deleteFile
 * @param {(state: { items: OutboxItem[], isStalled: boolean }) => void} options.onChange
 */
export function createQueue({ storage, uploadFile, sendItem, deleteFile, onChange }) {
  let items = [];
  let failureCount = 0;
  let isStopped = false;
  let retryTimer = null;
  let activeFlush = null;

  const publishState = () => isStopped || onChange({ items, isStalled: failureCount > 0 });
  const loading = storage.read().then((stored) => {
    items = stored;
    publishState();
  });
  let lastWrite = loading;

  /** Applies changes one at a time, and shows each only once it is stored. */
  function updateItems(change) {
    const write = lastWrite.then(async () => {
      if (isStopped) throw new Error('the queue is stopped');
      const changed = change(items);
      await storage.write(changed);
      items = changed;
      publishState();
    });
    // After a failed read this stays rejected, so that nothing overwrites the items that could not be read.
    lastWrite = write.catch(() => loading);
    return write;
  }

  const replaceItem = (item) =>
    updateItems((current) => current.map((other) => (other.id === item.id ? item : other)));

  async function removeItem(item) {
    await updateItems((current) => current.filter(({ id }) => id !== item.id));
    item.fileNames.forEach((fileName) => deleteFile(fileName));
  }

  /** Takes the next step for `item`: one upload, or the request itself. */
  async function advanceItem(item) {
    const fileName = item.fileNames[item.uploadedUrls.length];
    try {
      if (fileName)
        return await replaceItem({
          ...item,
          uploadedUrls: [...item.uploadedUrls, await uploadFile(fileName)],
        });
      await sendItem(item);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return replaceItem({ ...item, refusalCode: error.code });
    }
    return removeItem(item);
  }

  async function sendWaitingItems() {
    const findNextItem = () => items.find((item) => !item.refusalCode);
    try {
      await lastWrite;
      while (!isStopped && findNextItem()) {
        await advanceItem(findNextItem());
        failureCount = 0;
      }
    } catch {
      if (!isStopped)
        retryTimer = setTimeout(
          flush,
          Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
        );
      failureCount += 1;
    }
    activeFlush = null;
    publishState();
  }

  /** Sends until the queue is empty or a request fails. A failure is retried with backoff, without limit. */
  function flush() {
    clearTimeout(retryTimer);
    activeFlush ??= sendWaitingItems();
    return activeFlush;
  }

  return {
    /** Resolves once the stored items have been read. */
    loading,
    flush,
    /** Resolves once the items are stored, all or none. */
    async enqueue(...newItems) {
      await updateItems((current) => [...current, ...newItems]);
      flush();
    },
    /** Deletes a refused item and its files. */
    dismiss: removeItem,
    /** Puts a refused item back in the queue, at its original index and with its original time. */
    async retry(item) {
      await replaceItem({ ...item, refusalCode: undefined });
      flush();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
