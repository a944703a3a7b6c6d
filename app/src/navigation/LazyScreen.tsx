import { useContext, type FunctionComponent } from 'react';
import { useIsOnline } from '../state/syncHooks';
import { BrowserPageContext } from '../ui/BrowserPageContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useLazyModule } from '../ui/lazyModule';
import { Screen } from '../ui/Screen';
import type { Route } from './routeTable';

interface LazyScreenProps {
  route: Route;
  screenProps: object;
}

export function LazyScreen({ route, screenProps }: LazyScreenProps) {
  const { value, hasFailed, retryLoad } = useLazyModule(route.screen);
  const isOnline = useIsOnline();
  const browserPage = useContext(BrowserPageContext);

  if (value !== undefined) {
    const LoadedScreen = value as FunctionComponent<object>;
    return <LoadedScreen {...screenProps} />;
  }
  if (!hasFailed) {
    return route.path === '' ? null : <Screen title="Loading…" />;
  }

  // Browsers may cache a failed import until the page reloads, and after an upgrade the server no
  // longer has the old file. Reloading offline could lose the page itself.
  const recover = isOnline && browserPage !== null ? browserPage.reload : retryLoad;
  return (
    <Screen
      title={route.title}
      width="form"
      actions={<Button label="Try again" onPress={recover} />}
    >
      <EmptyState
        title="This screen could not be loaded"
        message="Check your connection, then try again."
      />
    </Screen>
  );
}
