import { createHash } from 'node:crypto';

const ID_LETTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/** Repeatable random choices: one seed and purpose always give the same ones. */
export class Random {
  private pool = Buffer.alloc(0);
  private used = 0;
  private refills = 0;

  constructor(private readonly seed: string) {}

  /** From 0 up to, but not including, 1. */
  next(): number {
    if (this.used === this.pool.length) {
      this.pool = createHash('shake128', { outputLength: 4096 }).update(`${this.seed} ${this.refills++}`).digest();
      this.used = 0;
    }
    return this.pool.readUInt32LE((this.used += 4) - 4) / 2 ** 32;
  }

  between(from: number, to: number): number {
    return from + this.next() * (to - from);
  }

  chance(share: number): boolean {
    return this.next() < share;
  }

  /** A `skew` above 1 favours the first items. */
  pick<T>(items: readonly T[], skew: number = 1): T {
    return items[Math.floor(this.next() ** skew * items.length)] as T;
  }

  /** Shaped like the server's own ids. */
  id(): string {
    return Array.from({ length: 10 }, () => ID_LETTERS.charAt(this.next() * ID_LETTERS.length)).join('');
  }
}
