/**
 * A route's `serializerCompiler` for responses of thousands of stored rows. They were validated when
 * they were written, so the response schema serves only the types and the API reference.
 */
export function compilePlainSerializer(): (body: unknown) => string {
  return (body) => JSON.stringify(body);
}
