/** A seeded generator (Park-Miller), so that a seed repeats its choices. Network timing still varies between runs. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = 1 + ((seed * 2_654_435_761) % 2_147_483_646);
  }

  /** From 0 to `limit` - 1. */
  nextInteger(limit: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return Math.floor((this.state / 2_147_483_647) * limit);
  }

  nextBoolean(probability: number): boolean {
    return this.nextInteger(1_000_000) < probability * 1_000_000;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(items.length)] as Item;
  }
}
