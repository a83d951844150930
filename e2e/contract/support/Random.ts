import { createHash } from 'node:crypto';

import { sortBy } from '../../../src/lib/collections';
import type { Table } from '../../../src/sync/tables';

export const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export class NoCandidateError extends Error {}

/** Pseudo-random choices that depend only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns an integer from 0 to `limit - 1`. */
  drawInteger(limit: number): number {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest().readUInt32BE() % limit;
  }

  drawBoolean(): boolean {
    return this.drawInteger(2) === 1;
  }

  pickItem<const Item>(items: readonly Item[]): Item {
    if (items.length === 0) {
      throw new NoCandidateError('items is empty.');
    }
    return items[this.drawInteger(items.length)];
  }

  /** Orders the candidates by their content without ids, since ids differ between runs. */
  pickRecord<Item>(table: Table<Item>, isMatch: (record: Item) => unknown = () => true): Item {
    const candidates = Object.values(table).filter(isMatch);
    return this.pickItem(sortBy(candidates, record => JSON.stringify(record).replace(UUID_PATTERN, '')));
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    const entries = items.map(item => ({ item, rank: this.drawInteger(2 ** 32) }));
    return sortBy(entries, ({ rank }) => rank).map(({ item }) => item);
  }
}
