import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/theme/tokens';
import { CorrectionPreview } from './CorrectionPreview';
import { useCorrection, type CorrectionOptions } from './useCorrection';

export function CorrectionDialog({
  onDismiss,
  ...options
}: CorrectionOptions & { onDismiss: () => void }) {
  const { state, errorMessage, applyButtonProps } = useCorrection(options);

  // A request in flight cannot be cancelled, so the dialog stays to show its outcome.
  function dismissUnlessApplying() {
    if (!applyButtonProps.loading) onDismiss();
  }

  return (
    <Dialog
      visible
      title="Apply this correction?"
      scrollable={false}
      onDismiss={dismissUnlessApplying}
      actions={
        <>
          <Button
            variant="text"
            label="Cancel"
            disabled={applyButtonProps.loading}
            onPress={onDismiss}
          />
          <Button {...applyButtonProps} />
        </>
      }
    >
      <View style={styles.content}>
        <CorrectionPreview state={state} />
        {state.status === 'ready' && errorMessage !== undefined && (
          <Notice tone="error" message={errorMessage} />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
});
