/** Returns undefined, which no schema of stored data accepts, for missing or malformed `text`. */
export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
