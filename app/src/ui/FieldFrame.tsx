import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { spacing } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

interface Props extends FieldFrameProps {
  /** The id given to the hint or error, for the control's `aria-describedby`. */
  messageId?: string;
  /** The control, which must carry `label` as its own accessible name. */
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, messageId, children }: Props) {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <AppText variant="secondaryLabel" aria-hidden>
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText id={messageId} role="alert" variant="secondary" tone="error">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText id={messageId} variant="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
