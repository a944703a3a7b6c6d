/** Holds the rows of a correction that redoes 20 years of interest. */
const MAX_RECENT_ROWS = 1024;

/**
 * An immutable map of rows by id. A write copies only the small `recent` map, which is merged into
 * `base` once it exceeds MAX_RECENT_ROWS, so a save does not copy the whole table.
 */
export class RowMap<Row extends { id: string; deleted: boolean }> {
  private readonly base: ReadonlyMap<string, Row>;
  private readonly recent: ReadonlyMap<string, Row>;

  constructor(base: ReadonlyMap<string, Row> = new Map(), recent: typeof base = new Map()) {
    this.base = base;
    this.recent = recent;
  }

  /** Returns the row, deleted or not. */
  get(id: string): Row | undefined {
    return this.recent.get(id) ?? this.base.get(id);
  }

  getLive(id: string): Row | undefined {
    const row = this.get(id);
    return row?.deleted ? undefined : row;
  }

  /** Lists every row, deleted or not, in no particular order. */
  listAll(): Row[] {
    if (this.base.size === 0) return [...this.recent.values()];
    const unchanged = [...this.base.values()].filter((row) => !this.recent.has(row.id));
    return [...unchanged, ...this.recent.values()];
  }

  listLive(): Row[] {
    return this.listAll().filter((row) => !row.deleted);
  }

  put(rows: readonly Row[]): RowMap<Row> {
    if (this.recent.size + rows.length <= MAX_RECENT_ROWS) {
      return new RowMap(this.base, copyWithRows(this.recent, rows));
    }
    return new RowMap(copyWithRows(this.base, [...this.recent.values(), ...rows]));
  }
}

function copyWithRows<Row extends { id: string }>(
  map: ReadonlyMap<string, Row>,
  rows: readonly Row[],
) {
  const copy = new Map(map);
  for (const row of rows) copy.set(row.id, row);
  return copy;
}
