import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';
import { StoreContext, useClient } from './StateProvider';

/** Long enough for a save's sync to end, and too short for a swipe back to reveal old figures. */
const HIDDEN_UPDATE_DELAY_MS = 250;

/**
 * Gives one screen its own copy of the state. A focused screen gets each change before the next
 * paint. A hidden one gets it later, so that a save renders only the screen that shows it.
 */
export function ScreenStateProvider({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const { store, ports } = useClient();
  const [screenStore] = useState(() => createStore(() => store.getState()));
  // Unlike `useStore`, React state is batched with the navigation after a save, so the closing form
  // does not render again.
  const [state, setState] = useState(store.getState);

  useLayoutEffect(() => store.subscribe((nextState) => setState(nextState)), [store]);

  useLayoutEffect(() => {
    const updateScreen = () => screenStore.setState(store.getState(), true);
    if (isFocused) return updateScreen();
    return ports.clock.setTimer(updateScreen, HIDDEN_UPDATE_DELAY_MS);
  }, [state, isFocused, store, screenStore, ports]);

  return <StoreContext value={screenStore}>{children}</StoreContext>;
}
