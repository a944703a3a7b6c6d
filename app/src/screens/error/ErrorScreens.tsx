import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenLayout } from '../../ui/ScreenLayout';

const TITLE = 'Something went wrong';

const explanation = (
  <EmptyState
    title="This screen could not be shown"
    message="Everything you saved is safe, including changes that are still waiting to be sent."
  />
);

/** Replaces one route that failed to render. */
export function RouteErrorScreen({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation();
  const firstRouteName = useNavigationState((state) => state.routes[0]?.name ?? '');

  function resetNavigation() {
    navigation.dispatch(CommonActions.reset({ routes: [{ name: firstRouteName }] }));
  }

  return (
    <Screen
      title={TITLE}
      width="form"
      actions={
        <>
          <Button label="Back to the start" onPress={resetNavigation} />
          <Button variant="text" label="Try again" onPress={onRetry} />
        </>
      }
    >
      {explanation}
    </Screen>
  );
}

/** Replaces the whole app after an error outside any route. */
export function AppErrorScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <ScreenLayout
      title={TITLE}
      width="form"
      actions={<Button label="Try again" onPress={onRetry} />}
    >
      {explanation}
    </ScreenLayout>
  );
}
