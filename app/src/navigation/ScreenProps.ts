import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BankParams } from './routes/bankRoutes';
import type { DataParams } from './routes/dataRoutes';
import type { FamilyParams } from './routes/familyRoutes';
import type { LedgerParams } from './routes/ledgerRoutes';
import type { SimulatorParams } from './routes/simulatorRoutes';

export type RouteParams = BankParams & LedgerParams & SimulatorParams & FamilyParams & DataParams;

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

// React Navigation types `useNavigation()` through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
