import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface PendingConfirmation extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirmAction = useCallback<Confirm>((options) => {
    // A dialog does not avoid a keyboard that was open before it.
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {pending !== null && (
        <Dialog
          visible
          title={pending.title}
          onDismiss={() => closeDialog(false)}
          actions={
            <>
              <Button
                variant="text"
                label={pending.cancelLabel ?? 'Cancel'}
                onPress={() => closeDialog(false)}
              />
              <Button
                variant={pending.destructive ? 'danger' : 'primary'}
                label={pending.confirmLabel}
                onPress={() => closeDialog(true)}
              />
            </>
          }
        >
          <AppText>{pending.message}</AppText>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** iOS presents one modal at a time, so do not call the result while another `Dialog` is open. */
export function useConfirm(): Confirm {
  const confirmAction = useContext(ConfirmContext);
  if (confirmAction === null) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  }
  return confirmAction;
}
