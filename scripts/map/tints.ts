/** Gives each key one of `count` tints, used about equally often, so that no two that clash match. */
export function assignTints(
  keys: string[],
  count: number,
  clash: (a: string, b: string) => boolean,
): Map<string, number> {
  const rivals = new Map(
    keys.map((key) => [
      key,
      keys.filter((other) => other !== key && (clash(key, other) || clash(other, key))),
    ]),
  );
  const rivalsOf = (key: string) => rivals.get(key) ?? [];
  const tints = new Map<string, number>();
  const uses = (tint: number) => [...tints.values()].filter((used) => used === tint).length;
  const freeTints = (key: string) =>
    Array.from({ length: count }, (_, tint) => tint)
      .filter((tint) => rivalsOf(key).every((rival) => tints.get(rival) !== tint))
      .sort((a, b) => uses(a) - uses(b));

  const tintTheRest = (): boolean => {
    // The most hemmed-in key goes first, which keeps backtracking rare.
    const [key] = keys
      .filter((candidate) => !tints.has(candidate))
      .sort(
        (a, b) =>
          freeTints(a).length - freeTints(b).length || rivalsOf(b).length - rivalsOf(a).length,
      );
    if (key === undefined) return true;
    for (const tint of freeTints(key)) {
      tints.set(key, tint);
      if (tintTheRest()) return true;
    }
    tints.delete(key);
    return false;
  };

  if (!tintTheRest()) throw new Error(`${count} tints cannot keep these shapes apart`);
  return tints;
}
