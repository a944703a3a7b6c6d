import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { layout } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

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
  if (snackbar === null) {
    return null;
  }
  return (
    <Snackbar
      visible
      elevation={0}
      duration={Number.POSITIVE_INFINITY}
      action={snackbar.action && { ...snackbar.action, contentStyle: styles.action }}
      onDismiss={() => setSnackbar(null)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {snackbar.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: layout.formMaxWidth, paddingBottom: 0 },
  snackbar: { borderRadius: layout.cornerRadius },
  action: { minHeight: layout.touchTarget },
});
