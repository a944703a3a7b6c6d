import type { FunctionComponent } from 'react';
import { useIsOnline } from '../state/syncHooks';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useLazyModule } from '../ui/lazyModule';
import { Screen } from '../ui/Screen';
import type { Route } from './routeTable';

interface LazyScreenProps {
  route: Route;
  screenProps: object;
  reloadApp?: () => void;
}

export function LazyScreen({ route, screenProps, reloadApp }: LazyScreenProps) {
  const { value, hasFailed, retryLoad } = useLazyModule(route.screen);
  const isOnline = useIsOnline();

  if (value !== undefined) {
    const LoadedScreen = value as FunctionComponent<object>;
    return <LoadedScreen {...screenProps} />;
  }
  if (!hasFailed) {
    return route.path === '' ? null : <Screen title="Loading…" />;
  }

  // Browsers may cache a failed import until the page reloads, and after an upgrade the server no
  // longer has the old file. Reloading offline could lose the page itself.
  const recover = isOnline && reloadApp !== undefined ? reloadApp : retryLoad;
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
