/** Runs operations one at a time, in the order of the calls. */
export function createSerialQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}

const MAX_CONCURRENT_READS = 8;

/** `Promise.all(items.map(transform))` with a bound on pending calls. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results = new Array<Result>(items.length);
  let nextIndex = 0;
  async function runWorker() {
    while (nextIndex < items.length) {
      const index = nextIndex++;
      results[index] = await transform(items[index] as Item);
    }
  }
  const workerCount = Math.min(MAX_CONCURRENT_READS, items.length);
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return results;
}

/**
 * A serial queue for an idempotent operation: calls that arrive while one is
 * waiting for its turn share that one.
 */
export function createCoalescingQueue() {
  const enqueueOperation = createSerialQueue();
  let waitingResult: Promise<void> | null = null;
  return function requestOperation(operation: () => Promise<void>) {
    waitingResult ??= enqueueOperation(() => {
      waitingResult = null;
      return operation();
    });
    return waitingResult;
  };
}
