export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const length = Math.ceil(items.length / batchSize);
  return Array.from({ length }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
