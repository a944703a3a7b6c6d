import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../state/sessionHooks';
import { getInitialRoute, loadAllScreens } from './routeTable';

/** A phone's bundle already contains every screen. */
const HAS_SPLIT_BUNDLE = Platform.OS === 'web';

/** Lets the browser paint the first screen before it fetches the others. */
const PRELOAD_DELAY_MS = 100;

/**
 * Fetches Home while a known user's bank is being read, and then every other screen, so that they
 * open without delay and offline. A first visit fetches nothing before sign-in.
 */
export function usePreloadedScreens(): void {
  const { status, email } = useSession();
  const shouldLoadHome = HAS_SPLIT_BUNDLE && email !== null;
  const shouldLoadAll = HAS_SPLIT_BUNDLE && (status === 'ready' || status === 'noFamily');

  useEffect(() => {
    if (shouldLoadHome) void getInitialRoute('parent').screen.load();
  }, [shouldLoadHome]);

  useEffect(() => {
    const timer = shouldLoadAll ? setTimeout(loadAllScreens, PRELOAD_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [shouldLoadAll]);
}
