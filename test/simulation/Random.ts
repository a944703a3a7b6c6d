/** The only source of choices in an episode (the Mulberry32 generator). */
export class Random {
  private state: number;
  private idCount = 0;

  constructor(seed: number) {
    this.state = seed;
  }

  /** Returns an integer from `min` to `max`, inclusive. */
  pickInteger(min: number, max: number): number {
    return min + Math.floor(this.generateFraction() * (max - min + 1));
  }

  pickBoolean(probability = 0.5): boolean {
    return this.generateFraction() < probability;
  }

  /** Returns undefined when `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)];
  }

  pickWeighted<Name extends string>(weights: Partial<Record<Name, number>>): Name {
    const entries = Object.entries(weights) as [Name, number][];
    let remainder = this.generateFraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    for (const [name, weight] of entries) {
      remainder -= weight;
      if (remainder < 0) return name;
    }
    return entries[0][0];
  }

  /** Returns ascending UUIDs, as version 7 does. */
  createId(): string {
    this.idCount += 1;
    return `00000000-0000-7000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  private generateFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
}
