import { compareStrings } from '@bank/domain/bank/order';

export const COPY_PREFIX = 'copy/';

/** Sorts before every cursor that the server issues. Cursors have one format, so they compare as text. */
export const START_CURSOR = '';

/** The rows that changed after cursor `from`, as they were at cursor `to`. Never rewritten. */
export interface Segment {
  id: string;
  from: string;
  to: string;
  pieceCount: number;
  /** The pieces found in storage: fewer than `pieceCount` during or after an interrupted write. */
  keys: string[];
}

export function getPieceKey(
  { id, from, to, pieceCount }: Omit<Segment, 'keys'>,
  index: number,
): string {
  return COPY_PREFIX + [id, from, to, pieceCount, index].join('/');
}

/** The keys describe the segments, so there is no index that two tabs could overwrite. */
function listSegments(storedKeys: readonly string[]): Segment[] {
  const segmentsById = new Map<string, Segment>();
  for (const key of storedKeys) {
    if (!key.startsWith(COPY_PREFIX)) continue;
    const [id = '', from = '', to = '', pieceCount] = key.slice(COPY_PREFIX.length).split('/');
    const segment = segmentsById.get(id) ?? {
      id,
      from,
      to,
      pieceCount: Number(pieceCount),
      keys: [],
    };
    segment.keys.push(key);
    segmentsById.set(id, segment);
  }
  return [...segmentsById.values()].sort(compareSegments);
}

/** A segment sorts before every segment that it contains. The newer id wins between equal ranges. */
function compareSegments(left: Segment, right: Segment): number {
  return (
    compareStrings(left.from, right.from) ||
    compareStrings(right.to, left.to) ||
    compareStrings(right.id, left.id)
  );
}

function isComplete(segment: Segment): boolean {
  return segment.keys.length === segment.pieceCount;
}

/**
 * Splits the stored segments into the `chain` that, applied in order, gives the newest complete
 * copy, and the `obsolete` ones that a segment of the chain contains.
 */
export function planSegments(storedKeys: readonly string[]) {
  const chain: Segment[] = [];
  const obsolete: Segment[] = [];
  let cursor = START_CURSOR;
  for (const segment of listSegments(storedKeys)) {
    if (segment.to <= cursor) {
      obsolete.push(segment);
    } else if (segment.from <= cursor && isComplete(segment)) {
      chain.push(segment);
      cursor = segment.to;
    }
  }
  return { chain, obsolete, cursor };
}
