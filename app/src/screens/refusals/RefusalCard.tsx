import { listChildren } from '@bank/domain/bank/queries';
import type { Edit } from '@bank/domain/changes/createChange';
import {
  createMoveEdit,
  createRedateEdit,
  createRetryEdit,
  listRemedies,
  type Remedy,
} from '@bank/domain/changes/remedies';
import { useNavigation } from '@react-navigation/native';
import { useState, useTransition } from 'react';
import { View } from 'react-native';
import { useBank, useToday } from '../../state/bankHooks';
import { useDiscardRefusal } from '../../state/syncHooks';
import { useEdits } from '../../state/useEdits';
import type { RefusedChange } from '../../sync/outboxEntry';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button, type ButtonProps } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ChildPickerDialog } from '../../ui/ChildPickerDialog';
import { useConfirm } from '../../ui/ConfirmProvider';
import { useFormat } from '../../ui/FormatContext';
import { LeafCard } from '../../ui/LeafCard';
import { Notice } from '../../ui/Notice';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { spacing } from '../../ui/theme/tokens';
import { describeChange } from './describeChange';

export function RefusalCard({ refused: { change, refusal } }: { refused: RefusedChange }) {
  const navigation = useNavigation();
  const bank = useBank();
  const today = useToday();
  const { submitEdit } = useEdits();
  const discardRefusal = useDiscardRefusal();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const [isSaving, startSaving] = useTransition();
  const [isChildPickerOpen, setIsChildPickerOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { title, details } = describeChange(bank, change, useFormat());
  const { changeId } = change;

  function submitReplacement(edit: Edit) {
    startSaving(async () => {
      const result = await submitEdit(edit, { replacesChangeId: changeId });
      if (result.ok) showSnackbar({ message: 'Saved' });
      else setErrorMessage(result.message);
    });
  }

  async function confirmAndDiscard() {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: `${title}\n${details}`,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await discardRefusal(changeId);
    if (!result.ok) setErrorMessage(result.message);
  }

  const buttonsByRemedy: Record<Remedy, ButtonProps> = {
    DATE_TODAY: {
      label: 'Date it today',
      onPress: () => submitReplacement(createRedateEdit(change, today)),
    },
    CORRECT: {
      label: 'Make a correction',
      onPress: () => navigation.navigate('Correction', { changeId }),
    },
    EDIT: {
      label: 'Edit and try again',
      onPress: () => navigation.navigate('RetryTransaction', { changeId }),
    },
    MOVE_TO_CHILD: { label: 'Move it to another child', onPress: () => setIsChildPickerOpen(true) },
    RETRY: { label: 'Try again', onPress: () => submitReplacement(createRetryEdit(change)) },
  };

  return (
    <LeafCard accessibilityLabel={title} style={{ gap: spacing.md }}>
      <View>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary">{details}</AppText>
      </View>
      <Badge tone="error" label={refusal.message} />
      {errorMessage !== undefined && (
        <Notice tone="error" title="That did not work" message={errorMessage} />
      )}
      <ButtonRow>
        {listRemedies(bank, change, refusal.reason, today).map((remedy, index) => (
          <Button
            key={remedy}
            compact
            variant={index === 0 ? 'primary' : 'tonal'}
            disabled={isSaving}
            {...buttonsByRemedy[remedy]}
          />
        ))}
        <Button
          compact
          variant="text"
          label="Discard"
          disabled={isSaving}
          onPress={() => void confirmAndDiscard()}
        />
      </ButtonRow>
      <ChildPickerDialog
        visible={isChildPickerOpen}
        title="Whose is it?"
        options={listChildren(bank)}
        onSelect={(child) => submitReplacement(createMoveEdit(bank, change, child.id))}
        onDismiss={() => setIsChildPickerOpen(false)}
      />
    </LeafCard>
  );
}
