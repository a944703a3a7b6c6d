import { useEffect } from 'react';
import { Platform } from 'react-native';
import { getInitialRoute, loadAllScreens } from './routeTable';

/** Lets the browser paint the first screen before it fetches the others. */
const PRELOAD_DELAY_MS = 100;

/**
 * In a browser, fetches Home while the stored bank is being read, and every other screen after
 * sign-in, so that they open without delay and offline. A phone's bundle already contains them.
 */
export function usePreloadedScreens(isSignedIn: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web') {
      return undefined;
    }
    void getInitialRoute('parent').screen.load();
    const timer = isSignedIn ? setTimeout(loadAllScreens, PRELOAD_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isSignedIn]);
}
