import fc from 'fast-check';
import { ApiError } from '../../src/api/errors';
import { createQueue } from '../../src/outbox/queue';

beforeEach(() => jest.useFakeTimers());

function buildItem(index, fileCount = 0) {
  const fileNames = Array.from({ length: fileCount }, (_, fileIndex) => `photo-${index}-${fileIndex}`);
  return { id: `key-${index}`, occurredAt: `time-${index}`, fileNames, uploadedUrls: [] };
}

/** A phone whose storage and files outlive its queue, and a server that applies each key once. */
function createWorld(getFault = () => 'none') {
  const world = { stored: '[]', deletedFiles: [], landed: new Map(), queue: null };
  const fail = (status, code) => Promise.reject(new ApiError({ status, code }));

  async function request(apply) {
    const fault = getFault();
    if (fault === 'timeout') return fail(undefined, 'timeout');
    if (typeof fault === 'number') return fail(fault, `code_${fault}`);
    const result = apply();
    if (fault === 'lostReply') return fail(undefined, 'offline');
    if (fault !== 'crash') return result;
    world.restart();
    return new Promise(() => {});
  }

  world.restart = () => {
    world.queue?.stop();
    world.queue = createQueue({
      storage: {
        read: async () => JSON.parse(world.stored),
        write: async (items) => (world.stored = JSON.stringify(items)),
      },
      uploadFile: (name) =>
        world.deletedFiles.includes(name) ? fail(422, 'file_missing') : request(() => `/uploads/${name}`),
      sendItem: ({ id, occurredAt, uploadedUrls }) =>
        request(() => world.landed.has(id) || world.landed.set(id, { occurredAt, uploadedUrls })),
      deleteFile: (name) => world.deletedFiles.push(name),
      onChange: () => {},
    });
    world.queue.flush();
  };
  world.restart();
  return world;
}

test('under random faults and restarts, each action lands once, in order, with its original time', async () => {
  const faults = fc.array(fc.constantFrom('none', 'timeout', 'lostReply', 'crash', 401, 408, 429, 500, 503), {
    maxLength: 60,
    size: 'max',
  });
  const actions = fc.array(
    fc.record({ fileCount: fc.nat(3), pauseMs: fc.nat(90_000), restartsFirst: fc.boolean() }),
    { minLength: 1, maxLength: 12 },
  );
  const property = fc.asyncProperty(faults, actions, async (script, plan) => {
    const remainingFaults = [...script];
    const world = createWorld(() => remainingFaults.shift() ?? 'none');
    const items = plan.map(({ fileCount }, index) => buildItem(index, fileCount));
    for (const [index, { pauseMs, restartsFirst }] of plan.entries()) {
      if (restartsFirst) world.restart();
      await jest.advanceTimersByTimeAsync(0);
      await world.queue.enqueue(items[index]);
      await jest.advanceTimersByTimeAsync(pauseMs);
    }
    await jest.runAllTimersAsync();

    const expected = items.map(({ id, occurredAt, fileNames }) => [
      id,
      { occurredAt, uploadedUrls: fileNames.map((name) => `/uploads/${name}`) },
    ]);
    expect([...world.landed]).toEqual(expected);
    expect(world.stored).toBe('[]');
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});

test('a refused item keeps its files and does not block the next', async () => {
  const faults = ['none', 409];
  const world = createWorld(() => faults.shift() ?? 'none');
  await world.queue.enqueue(buildItem(0, 1), buildItem(1));
  await jest.runAllTimersAsync();
  expect(JSON.parse(world.stored)).toMatchObject([{ id: 'key-0', refusalCode: 'code_409' }]);
  expect([[...world.landed.keys()], world.deletedFiles]).toEqual([['key-1'], []]);
});

test('dismissing a refused item deletes its files', async () => {
  const world = createWorld(() => 422);
  await world.queue.enqueue(buildItem(0, 1));
  await jest.runAllTimersAsync();
  await world.queue.dismiss(JSON.parse(world.stored)[0]);
  expect([world.stored, world.deletedFiles]).toEqual(['[]', ['photo-0-0']]);
});

test('an item that cannot be stored is reported to the caller and never shown', async () => {
  const onChange = jest.fn();
  const queue = createQueue({
    storage: { read: async () => [], write: () => Promise.reject(new Error('disk full')) },
    onChange,
  });
  await expect(queue.enqueue(buildItem(0))).rejects.toThrow('disk full');
  expect(onChange).toHaveBeenLastCalledWith({ items: [], isStalled: false });
});
