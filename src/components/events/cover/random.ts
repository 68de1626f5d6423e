import { hashText } from '../../../utils/hash';

/** A linear congruential generator: one seed always gives the same sequence. */
export class SeededRandom {
  private state: number;

  constructor(seed: string) {
    this.state = hashText(seed);
  }

  nextNumber(min: number, max: number): number {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return min + (this.state / 2 ** 32) * (max - min);
  }

  pickItem<Item>(items: readonly [Item, ...Item[]]): Item {
    return items[Math.floor(this.nextNumber(0, items.length))] ?? items[0];
  }
}
