import type { RouteDefinitions } from '../RouteDefinition';

export type BankParams = {
  SignIn: undefined;
  Setup: undefined;
  Home: undefined;
  Child: { childId: string };
  AddChild: undefined;
  EditChild: { childId: string };
  Settings: undefined;
  DeleteAllData: undefined;
  Refusals: undefined;
};

export const bankRoutes: RouteDefinitions<BankParams> = {
  SignIn: {
    path: '',
    title: 'Sign in',
    audiences: ['signedOut'],
    load: async () => (await import('../../screens/sign-in/SignInScreen')).SignInScreen,
  },
  Setup: {
    path: '',
    title: 'Set up your bank',
    audiences: ['noFamily'],
    load: async () => (await import('../../screens/setup/SetupScreen')).SetupScreen,
  },
  Home: {
    path: '',
    title: 'Home',
    audiences: ['parent'],
    load: async () => (await import('../../screens/home/HomeScreen')).HomeScreen,
  },
  Child: {
    path: 'child/:childId',
    title: 'Child',
    audiences: ['parent'],
    load: async () => (await import('../../screens/child/ChildScreen')).ChildScreen,
  },
  AddChild: {
    path: 'add-child',
    title: 'Add child',
    audiences: ['parent'],
    load: async () => (await import('../../screens/child-form/AddChildScreen')).AddChildScreen,
  },
  EditChild: {
    path: 'child/:childId/edit',
    title: 'Edit child',
    audiences: ['parent'],
    load: async () => (await import('../../screens/child-form/EditChildScreen')).EditChildScreen,
  },
  Settings: {
    path: 'settings',
    title: 'Settings',
    audiences: ['parent'],
    load: async () => (await import('../../screens/settings/SettingsScreen')).SettingsScreen,
  },
  DeleteAllData: {
    path: 'settings/delete',
    title: 'Delete all data',
    audiences: ['parent'],
    load: async () =>
      (await import('../../screens/settings/DeleteAllDataScreen')).DeleteAllDataScreen,
  },
  Refusals: {
    path: 'refused',
    title: 'Refused changes',
    audiences: ['parent'],
    load: async () => (await import('../../screens/refusals/RefusalsScreen')).RefusalsScreen,
  },
};
