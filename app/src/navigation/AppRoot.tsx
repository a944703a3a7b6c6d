import { ErrorBoundary } from '../screens/error/ErrorBoundary';
import { AppErrorScreen } from '../screens/error/ErrorScreens';
import { getDefaultCurrency } from '../screens/setup/getDefaultCurrency';
import {
  FetchingScreen,
  NewerDataScreen,
  StorageFailedScreen,
} from '../screens/startup/StartupScreens';
import { useCurrency } from '../state/bankHooks';
import { useViewedChildId } from '../state/childLockHooks';
import { useDevice } from '../state/deviceHooks';
import { useSession } from '../state/sessionHooks';
import { FormatProvider } from '../ui/FormatContext';
import { KeyboardAvoidingRoot } from '../ui/KeyboardAvoidingRoot';
import { AppThemeProvider } from '../ui/theme/AppThemeProvider';
import { AudienceNavigator } from './AudienceNavigator';
import { usePreloadedScreens } from './usePreloadedScreens';

export function AppRoot() {
  return (
    <AppThemeProvider>
      <KeyboardAvoidingRoot>
        <ErrorBoundary fallback={AppErrorScreen}>
          <SessionSwitch />
        </ErrorBoundary>
      </KeyboardAvoidingRoot>
    </AppThemeProvider>
  );
}

function SessionSwitch() {
  const { status } = useSession();
  const viewedChildId = useViewedChildId();
  const device = useDevice();
  const currency = useCurrency() ?? getDefaultCurrency(device.currency);
  usePreloadedScreens();

  if (status === 'loading') return null;
  if (status === 'storageFailed') return <StorageFailedScreen />;
  if (status === 'newerData') return <NewerDataScreen />;
  if (status === 'fetching') return <FetchingScreen />;

  const memberAudience = viewedChildId === null ? 'parent' : 'child';
  const audience = status === 'ready' ? memberAudience : status;
  return (
    <FormatProvider locale={device.locale} currency={currency}>
      {/* The key discards the previous audience's stack, dialog and snackbar. */}
      <AudienceNavigator key={`${audience}/${viewedChildId}`} audience={audience} />
    </FormatProvider>
  );
}
