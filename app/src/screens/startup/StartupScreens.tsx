import { useContext } from 'react';
import { useSessionActions } from '../../state/sessionHooks';
import { useIsOnline } from '../../state/syncHooks';
import { BrowserPageContext } from '../../ui/BrowserPageContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { OfflineBanner } from '../offline/OfflineBanner';

/** Shown after sign-in until the first pull completes. The sync loop retries by itself. */
export function FetchingScreen() {
  const isOnline = useIsOnline();
  return (
    <ScreenLayout title="One moment" width="form" banner={<OfflineBanner />}>
      {isOnline ? (
        <LoadingState label="Fetching your bank…" />
      ) : (
        <EmptyState
          title="Connect to fetch your bank"
          message="Once it is on this device, it works offline too."
        />
      )}
    </ScreenLayout>
  );
}

export function StorageFailedScreen() {
  const { reload } = useSessionActions();
  return (
    <ScreenLayout
      title="Can't open your bank"
      width="form"
      actions={<Button label="Try again" onPress={() => void reload()} />}
    >
      <EmptyState
        title="This device's storage could not be read"
        message="Nothing has been removed. Check that the device has free space and lets this app store data, then try again."
      />
    </ScreenLayout>
  );
}

export function NewerDataScreen() {
  const browserPage = useContext(BrowserPageContext);
  return (
    <ScreenLayout
      title="Update the app"
      width="form"
      actions={browserPage && <Button label="Reload" onPress={browserPage.reload} />}
    >
      <EmptyState
        title="A newer version saved this bank"
        message="Your data is untouched. Update the app to open it."
      />
    </ScreenLayout>
  );
}
