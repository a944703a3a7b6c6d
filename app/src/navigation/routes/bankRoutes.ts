export type BankParams = {
  SignIn: undefined;
  Setup: undefined;
  Home: undefined;
  Child: { childId: string };
  ChildForm: { childId?: string } | undefined;
  Settings: undefined;
  Refusals: undefined;
};
