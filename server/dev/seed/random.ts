/** A linear congruential generator, so that the same seed always gives the same data. */
export class SeededRandom {
  constructor(private state: number) {}

  /** From `min` to `max`, both inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(trueProbability: number): boolean {
    return this.getFraction() < trueProbability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.getInteger(0, items.length - 1));
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.getFraction() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }

  private getFraction(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }
}

/** The item at `index`, which wraps around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`items has no element for index ${index}`);
  return item;
}
