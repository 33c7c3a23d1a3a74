import {
  createCoalescingQueue,
  createSerialQueue,
  mapConcurrently,
} from '../../src/vault/concurrency';

test('mapConcurrently keeps the order and bounds the pending calls', async () => {
  const items = Array.from({ length: 40 }, (_, index) => index);
  let pendingCount = 0;
  let maxPendingCount = 0;
  const results = await mapConcurrently(items, async item => {
    maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
    await new Promise(resolve => setTimeout(resolve, item % 3));
    pendingCount--;
    return item;
  });
  expect(results).toEqual(items);
  expect(maxPendingCount).toBe(8);
});

test('a serial queue continues after a rejection', async () => {
  const enqueueOperation = createSerialQueue();
  await expect(
    enqueueOperation(() => Promise.reject(new Error('failed'))),
  ).rejects.toThrow();
  await expect(enqueueOperation(async () => 'next')).resolves.toBe('next');
});

test('requests during a run share one further run', async () => {
  const requestOperation = createCoalescingQueue();
  const laterOperation = jest.fn(async () => {});
  let laterRequests;
  await requestOperation(async () => {
    laterRequests = [
      requestOperation(laterOperation),
      requestOperation(laterOperation),
    ];
  });
  await Promise.all(laterRequests!);
  expect(laterOperation).toHaveBeenCalledTimes(1);
});
