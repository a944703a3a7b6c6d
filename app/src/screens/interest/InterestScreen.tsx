import type { ScreenProps } from '../../navigation/ScreenProps';
import { useFreshBank } from '../../state/interestHooks';
import { useIsOnline } from '../../state/syncHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { InterestList } from './InterestList';
import { INTEREST_OFFLINE_MESSAGE } from './offlineMessage';
import { SelectionControls } from './SelectionControls';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useInterestDay, type InterestFigures } from './useInterestDay';

const TITLE = 'Run monthly interest';
const RESULT_TITLE = 'Interest posted';
const CONFLICT_MESSAGE = 'Calculated on another device';

export function InterestScreen({ navigation }: ScreenProps<'Interest'>) {
  const isOnline = useIsOnline();
  const freshBank = useFreshBank();
  if (freshBank.data) {
    return <InterestPreview isOnline={isOnline} onDone={navigation.goBack} />;
  }
  const syncErrorMessage = isOnline ? freshBank.error?.message : INTEREST_OFFLINE_MESSAGE;
  return (
    <Screen title={TITLE} width="form">
      {syncErrorMessage === undefined ? (
        <LoadingState label="Checking for new entries" />
      ) : (
        <Notice tone="warning" message={syncErrorMessage}>
          <Button variant="outlined" label="Try again" onPress={freshBank.refetch} />
        </Notice>
      )}
    </Screen>
  );
}

function InterestPreview({ isOnline, onDone }: { isOnline: boolean; onDone: () => void }) {
  const interestDay = useInterestDay();
  const { figures, hasConflict } = interestDay;
  // "Post interest" appears at the position of Home's "Run monthly interest".
  const isDoubleTapPossible = useDoubleTapGuard();
  useAnnouncement(hasConflict ? CONFLICT_MESSAGE : undefined);

  if (interestDay.isPosted) {
    return <InterestResult figures={figures} onDone={onDone} />;
  }
  if (figures.bank.ledgers.size === 0) {
    return (
      <Screen title={TITLE} width="form">
        <EmptyState title="No accounts yet" message="Add a child on Home, and lodge some money." />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      width="form"
      scrollable={false}
      errorMessage={isOnline ? interestDay.errorMessage : INTEREST_OFFLINE_MESSAGE}
      actions={
        <>
          {hasConflict && <Notice tone="warning" message={CONFLICT_MESSAGE} />}
          <Button
            label="Post interest"
            disabled={!isOnline || isDoubleTapPossible || figures.runChanges.length === 0}
            loading={interestDay.isPosting}
            onPress={interestDay.postInterest}
          />
        </>
      }
    >
      <InterestList
        figures={figures}
        isPosted={false}
        header={
          <SelectionControls
            selection={figures.selection}
            backlog={interestDay.backlog}
            lastMonth={interestDay.lastMonth}
            onChange={interestDay.changeSelection}
          />
        }
      />
    </Screen>
  );
}

function InterestResult({ figures, onDone }: { figures: InterestFigures; onDone: () => void }) {
  useAnnouncement(RESULT_TITLE);
  return (
    <Screen
      title={RESULT_TITLE}
      width="form"
      scrollable={false}
      actions={<Button label="Done" onPress={onDone} />}
    >
      <InterestList figures={figures} isPosted />
    </Screen>
  );
}
