import { PAIRING_PAGE_PATH } from '@bank/domain/protocol/pairings';
import type { RouteDefinitions } from '../RouteDefinition';

export type FamilyParams = {
  Members: undefined;
  Invite: undefined;
  MemberName: undefined;
  Devices: undefined;
  PairingCode: { childId: string };
  PairDevice: { source?: 'link' } | undefined;
  Requests: undefined;
  DeclineRequest: { requestId: string };
  Jobs: undefined;
  AddJob: undefined;
  EditJob: { jobId: string };
  RequestMenu: undefined;
  RequestForm: { kind: 'SPEND' | 'SAVE' | 'GOAL' };
  ChildJobs: undefined;
};

export const familyRoutes: RouteDefinitions<FamilyParams> = {
  Members: {
    path: 'grown-ups',
    title: 'Grown-ups',
    audiences: ['parent'],
    load: async () => (await import('../../screens/members/MembersScreen')).MembersScreen,
  },
  Invite: {
    path: 'grown-ups/invite',
    title: 'Invite a grown-up',
    audiences: ['parent'],
    load: async () => (await import('../../screens/members/InviteScreen')).InviteScreen,
  },
  MemberName: {
    path: 'grown-ups/name',
    title: 'Your name',
    audiences: ['parent'],
    load: async () => (await import('../../screens/members/MemberNameScreen')).MemberNameScreen,
  },
  Devices: {
    path: 'signed-in-devices',
    title: 'Devices',
    audiences: ['parent'],
    load: async () => (await import('../../screens/devices/DevicesScreen')).DevicesScreen,
  },
  PairingCode: {
    path: 'child/:childId/connect',
    title: 'Connect a device',
    audiences: ['parent'],
    load: async () => (await import('../../screens/pairing/PairingCodeScreen')).PairingCodeScreen,
  },
  PairDevice: {
    path: PAIRING_PAGE_PATH,
    title: "Connect a child's device",
    audiences: ['signedOut', 'parent'],
    load: async () => (await import('../../screens/pairing/PairDeviceScreen')).PairDeviceScreen,
  },
  Requests: {
    path: 'requests',
    title: 'Requests',
    audiences: ['parent'],
    load: async () => (await import('../../screens/requests/RequestsScreen')).RequestsScreen,
  },
  DeclineRequest: {
    path: 'requests/:requestId/decline',
    title: 'Decline',
    audiences: ['parent'],
    load: async () =>
      (await import('../../screens/requests/DeclineRequestScreen')).DeclineRequestScreen,
  },
  Jobs: {
    path: 'jobs',
    title: 'Jobs',
    audiences: ['parent'],
    load: async () => (await import('../../screens/jobs/JobsScreen')).JobsScreen,
  },
  AddJob: {
    path: 'jobs/new',
    title: 'Add job',
    audiences: ['parent'],
    load: async () => (await import('../../screens/jobs/AddJobScreen')).AddJobScreen,
  },
  EditJob: {
    path: 'jobs/:jobId/edit',
    title: 'Edit job',
    audiences: ['parent'],
    load: async () => (await import('../../screens/jobs/EditJobScreen')).EditJobScreen,
  },
  RequestMenu: {
    path: 'ask',
    title: 'Ask a grown-up',
    audiences: ['child'],
    load: async () => (await import('../../screens/requests/RequestMenuScreen')).RequestMenuScreen,
  },
  RequestForm: {
    path: 'ask/:kind',
    title: 'Ask a grown-up',
    audiences: ['child'],
    load: async () => (await import('../../screens/requests/RequestFormScreen')).RequestFormScreen,
  },
  ChildJobs: {
    path: 'my-jobs',
    title: 'My jobs',
    audiences: ['child'],
    load: async () => (await import('../../screens/jobs/ChildJobsScreen')).ChildJobsScreen,
  },
};
