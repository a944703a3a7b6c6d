/** The server's own bounds. Those of the bank are in the domain's `LIMITS`. */
export const SERVER_LIMITS = {
  /** A route that takes a file sets its own. */
  bodyBytes: 1024 * 1024,
  /** For each session, or each client address without one, on each process. */
  requestsPerMinute: 6_000,
  requestTimeoutMs: 300_000,
  rowsPerPage: 2_500,
  socketsPerSession: 50,
  socketsPerProcess: 20_000,
  socketMessageBytes: 4_096,
  socketHelloTimeoutMs: 10_000,
  socketHeartbeatMs: 30_000,
};

export type ServerLimits = typeof SERVER_LIMITS;
