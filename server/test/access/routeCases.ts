import { buildChange } from '../../../test/support/changes';
import {
  type AccessFixture,
  CLOSED_MONTH,
  OPEN_DAY,
  OPEN_MONTH,
  type TestRequest,
} from './createAccessFixture';

export const ROLES = [
  'owner',
  'secondParent',
  'childDevice',
  'removedParent',
  'otherOwner',
  'invitee',
] as const;

export type Role = (typeof ROLES)[number];

/** The status for a request with no token and no body. */
export const PUBLIC_ROUTE_STATUSES = {
  'GET /health': 200,
  'GET /openapi.json': 200,
  'POST /auth/code': 400,
  'POST /auth/token': 400,
  'POST /auth/pairing': 400,
};

export const SOCKET_ROUTE = 'GET /live';

interface RouteCase {
  route: string;
  /** The expected status for each of ROLES. */
  statuses: number[];
  /** Addresses the fixture's family, whoever sends it. The path defaults to the route's. */
  createRequest?: (fixture: AccessFixture) => Partial<TestRequest>;
  /** Distinguishes the cases of one route. */
  variant?: string;
  /** A successful call leaves the fixture unusable for other tests. */
  isDestructive?: boolean;
}

function createInterestRequest(month: string) {
  return ({ ava }: AccessFixture) => ({ body: { accountIds: [ava.savingsAccountId], month } });
}

/** A 2xx status for `otherOwner` means that the call applies to that user's own family. */
export const ROUTE_CASES: RouteCase[] = [
  { route: 'DELETE /auth/session', statuses: [204, 204, 204, 401, 204, 204], isDestructive: true },
  { route: 'DELETE /family', statuses: [204, 403, 403, 401, 204, 204], isDestructive: true },
  { route: 'GET /sync', statuses: [200, 200, 200, 401, 200, 200] },
  {
    route: 'POST /sync',
    statuses: [200, 200, 200, 401, 200, 200],
    createRequest: () => ({ body: { upserts: [] } }),
  },
  {
    route: 'POST /interest-runs',
    statuses: [200, 200, 403, 401, 404, 403],
    createRequest: createInterestRequest(OPEN_MONTH),
    isDestructive: true,
  },
  {
    route: 'POST /interest-runs/catch-up',
    statuses: [200, 200, 403, 401, 404, 403],
    createRequest: createInterestRequest(OPEN_MONTH),
  },
  {
    route: 'POST /interest-runs/recalculate',
    statuses: [200, 200, 403, 401, 404, 403],
    createRequest: createInterestRequest(CLOSED_MONTH),
  },
  {
    route: 'POST /corrections',
    statuses: [200, 200, 403, 401, 404, 403],
    createRequest: ({ ava }) => ({
      body: {
        change: buildChange('transactions', { id: ava.closedTransactionId, amountMinor: 9000 }),
      },
    }),
  },
  { route: 'GET /invitations', statuses: [200, 403, 403, 401, 200, 403] },
  {
    route: 'POST /invitations',
    statuses: [200, 403, 403, 401, 200, 403],
    createRequest: () => ({ body: { email: 'granny@example.com' } }),
  },
  {
    route: 'DELETE /invitations/:id',
    statuses: [204, 403, 403, 401, 404, 403],
    createRequest: ({ invitationId }) => ({ path: `/invitations/${invitationId}` }),
    isDestructive: true,
  },
  { route: 'GET /invitations/received', statuses: [200, 200, 403, 401, 200, 200] },
  {
    route: 'POST /invitations/:id/accept',
    statuses: [404, 404, 403, 401, 404, 204],
    createRequest: ({ invitationId }) => ({ path: `/invitations/${invitationId}/accept` }),
    isDestructive: true,
  },
  {
    route: 'POST /invitations/:id/decline',
    statuses: [404, 404, 403, 401, 404, 204],
    createRequest: ({ invitationId }) => ({ path: `/invitations/${invitationId}/decline` }),
    isDestructive: true,
  },
  {
    route: 'DELETE /members/:id',
    statuses: [204, 204, 403, 401, 404, 403],
    createRequest: ({ secondParentId }) => ({ path: `/members/${secondParentId}` }),
    isDestructive: true,
  },
  {
    route: 'POST /pairings',
    statuses: [200, 200, 403, 401, 404, 403],
    createRequest: ({ ava }) => ({ body: { childId: ava.id } }),
  },
  { route: 'GET /devices', statuses: [200, 200, 403, 401, 200, 403] },
  {
    route: 'DELETE /devices/:id',
    statuses: [204, 204, 403, 401, 404, 403],
    createRequest: ({ childSessionId }) => ({ path: `/devices/${childSessionId}` }),
    isDestructive: true,
  },
  {
    route: 'POST /imports',
    statuses: [200, 200, 403, 401, 404, 403],
    createRequest: ({ ava }) => ({
      path: `/imports?accountId=${ava.everydayAccountId}`,
      file: `Date,Amount\n${OPEN_DAY},7\n`,
    }),
  },
  { route: 'GET /export.csv', statuses: [200, 200, 200, 401, 200, 403] },
  {
    route: 'GET /export.csv',
    variant: "of a sibling's account",
    statuses: [200, 200, 404, 401, 404, 403],
    createRequest: ({ ben }) => ({ path: `/export.csv?accountId=${ben.savingsAccountId}` }),
  },
  { route: 'GET /backup', statuses: [200, 200, 403, 401, 200, 403] },
  {
    route: 'POST /restore',
    statuses: [409, 409, 403, 401, 409, 422],
    createRequest: () => ({ file: 'not a backup' }),
  },
];
