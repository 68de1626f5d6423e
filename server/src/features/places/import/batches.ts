// A serving process loads the gazetteer, so a batch must take little memory and event loop time.
const BATCH_SIZE = 250;

export async function* splitIntoBatches<Item>(items: AsyncIterable<Item>): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Keeps the last item of each key. One upsert statement cannot write a row twice. */
export function deduplicateBy<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map(item => [getKey(item), item])).values()];
}
