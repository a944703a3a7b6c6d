import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Snackbar, type SnackbarOptions } from './Snackbar';
import { useAnnouncement } from './useAnnouncement';

const TIMEOUT_MS = 4_000;
const TIMEOUT_WITH_ACTION_MS = 10_000;

const SnackbarContext = createContext<SnackbarOptions | null>(null);
const SetSnackbarContext = createContext<((options: SnackbarOptions | null) => void) | null>(null);

/** Holds the snackbar and its timer above the navigator, so that both outlive any one screen. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  useAnnouncement(snackbar?.message);

  useEffect(() => {
    if (snackbar === null) {
      return undefined;
    }
    const timeoutMs = snackbar.action === undefined ? TIMEOUT_MS : TIMEOUT_WITH_ACTION_MS;
    const timer = setTimeout(() => setSnackbar(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SetSnackbarContext value={setSnackbar}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </SetSnackbarContext>
  );
}

/** Returns a function that replaces the current snackbar, or hides it when given `null`. */
export function useSnackbar() {
  const setSnackbar = useContext(SetSnackbarContext);
  if (setSnackbar === null) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return setSnackbar;
}

/** Draws the current snackbar at the bottom of its parent view. */
export function SnackbarOutlet() {
  const snackbar = useContext(SnackbarContext);
  const setSnackbar = useSnackbar();
  return snackbar && <Snackbar {...snackbar} onDismiss={() => setSnackbar(null)} />;
}
