import { setImmediate } from 'node:timers/promises';

interface QueuedCall<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

const MAX_BATCH_SIZE = 250;

/**
 * Keeps at most one `processBatch` call in flight per key. Inputs that arrive meanwhile form the
 * next batch, in arrival order. `processBatch` returns one output per input, in the same order.
 */
export function createBatcher<Input, Output>(
  processBatch: (inputs: Input[], key: string) => Promise<Output[]>,
): (input: Input, key?: string) => Promise<Output> {
  const queues = new Map<string, QueuedCall<Input, Output>[]>();

  async function drainQueue(queue: QueuedCall<Input, Output>[], key: string): Promise<void> {
    while (queue.length > 0) {
      // Lets the other requests of this event loop iteration join the batch.
      await setImmediate();
      const calls = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const inputs = calls.map(call => call.input);
        const outputs = await processBatch(inputs, key);
        calls.forEach((call, index) => call.resolve(outputs[index] as Output));
      } catch (error) {
        calls.forEach(call => call.reject(error));
      }
    }
    queues.delete(key);
  }

  return (input, key = '') =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key) ?? [];
      queue.push({ input, resolve, reject });
      if (!queues.has(key)) {
        queues.set(key, queue);
        void drainQueue(queue, key);
      }
    });
}
