/** Turns a gap in the tables or sources into an error that names it. */
export function required<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new Error(`Missing ${what}`);
  return value;
}

export function greatest<Item>(items: readonly Item[], score: (item: Item) => number): Item {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const itemScore = score(item);
    if (best === undefined || itemScore > bestScore) [best, bestScore] = [item, itemScore];
  }
  return required(best, 'items to choose from');
}
