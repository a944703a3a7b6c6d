import type { RouteDefinitions } from '../RouteDefinition';

export type SimulatorParams = {
  HandOver: { childId: string };
  Unlock: undefined;
  ResetPin: undefined;
  ChildHome: undefined;
  ChildHistory: { accountId: string };
  Story: { childId: string };
  ThisMonth: { childId: string };
  WhatIf: { childId: string; mode?: 'guess' };
  Goals: { childId: string };
  GoalForm: { childId: string; goalId?: string };
  TeachingRate: { childId: string };
};

export const simulatorRoutes: RouteDefinitions<SimulatorParams> = {
  HandOver: {
    path: 'child/:childId/hand-over',
    title: 'Hand over',
    audiences: ['parent'],
    load: async () => (await import('../../screens/child-lock/HandOverScreen')).HandOverScreen,
  },
  Unlock: {
    path: 'unlock',
    title: 'For grown-ups',
    audiences: ['child'],
    load: async () => (await import('../../screens/child-lock/UnlockScreen')).UnlockScreen,
  },
  ResetPin: {
    path: 'unlock/forgotten',
    title: 'Forgotten PIN',
    audiences: ['child'],
    load: async () => (await import('../../screens/child-lock/ResetPinScreen')).ResetPinScreen,
  },
  ChildHome: {
    path: '',
    title: 'My money',
    audiences: ['child'],
    load: async () => (await import('../../screens/child-view/ChildHomeScreen')).ChildHomeScreen,
  },
  ChildHistory: {
    path: 'my-account/:accountId',
    title: 'My account',
    audiences: ['child'],
    load: async () =>
      (await import('../../screens/child-view/ChildHistoryScreen')).ChildHistoryScreen,
  },
  Story: {
    path: 'child/:childId/story',
    title: "My money's story",
    audiences: ['parent', 'child'],
    load: async () => (await import('../../screens/story/StoryScreen')).StoryScreen,
  },
  ThisMonth: {
    path: 'child/:childId/this-month',
    title: 'This month',
    audiences: ['parent', 'child'],
    load: async () => (await import('../../screens/this-month/ThisMonthScreen')).ThisMonthScreen,
  },
  WhatIf: {
    path: 'child/:childId/what-if',
    title: 'What if?',
    audiences: ['parent', 'child'],
    load: async () => (await import('../../screens/what-if/WhatIfScreen')).WhatIfScreen,
  },
  Goals: {
    path: 'child/:childId/goals',
    title: 'Goals',
    audiences: ['parent', 'child'],
    load: async () => (await import('../../screens/goals/GoalsScreen')).GoalsScreen,
  },
  GoalForm: {
    path: 'child/:childId/goal',
    title: 'Goal',
    audiences: ['parent'],
    load: async () => (await import('../../screens/goals/GoalFormScreen')).GoalFormScreen,
  },
  TeachingRate: {
    path: 'child/:childId/teaching-rate',
    title: 'Teaching rate',
    audiences: ['parent'],
    load: async () =>
      (await import('../../screens/teaching-rate/TeachingRateScreen')).TeachingRateScreen,
  },
};
