import { setImmediate as nextTurn } from 'node:timers/promises';

/** Runs at most `width` pieces of work at once for each key. The others wait in order of arrival. */
export function inTurns(width: number) {
  const lines = new Map<string, { running: number; waiting: (() => void)[] }>();
  return async <Result>(key: string, work: () => Promise<Result>) => {
    const line = lines.get(key) ?? { running: 0, waiting: [] };
    lines.set(key, line);
    if (line.running < width) line.running++;
    else await new Promise<void>((start) => line.waiting.push(start));
    try {
      return await work();
    } finally {
      const startNext = line.waiting.shift();
      if (startNext) startNext();
      else if (--line.running === 0) lines.delete(key);
    }
  };
}

/**
 * Serves a lone call at once. Those that arrive meanwhile are served together, `size` at a time,
 * with a turn of the event loop between batches. `serve` gives a result for each item, in order.
 */
export function inBatches<Item, Result>(size: number, serve: (items: Item[]) => Promise<Result[]>) {
  const waiting: { item: Item; resolve(result: Result): void; reject(error: unknown): void }[] = [];
  let isServing = false;

  async function serveAll() {
    isServing = true;
    while (waiting.length > 0) {
      const batch = waiting.splice(0, size);
      await serve(batch.map(({ item }) => item)).then(
        (results) => results.forEach((result, index) => batch[index]?.resolve(result)),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
      await nextTurn();
    }
    isServing = false;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isServing) void serveAll();
    });
}
