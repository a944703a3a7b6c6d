/** Formats a stamp, in microseconds since 1970, as an ISO 8601 timestamp with six decimals. */
export function formatCursor(stamp: number): string {
  const microseconds = String(stamp % 1000).padStart(3, '0');
  return new Date(Math.floor(stamp / 1000)).toISOString().replace('Z', `${microseconds}Z`);
}

export function parseCursor(cursor: string): number {
  const microseconds = /\.\d{3}(\d{1,3})/.exec(cursor)?.[1] ?? '';
  return Date.parse(cursor) * 1000 + Number(microseconds.padEnd(3, '0'));
}
