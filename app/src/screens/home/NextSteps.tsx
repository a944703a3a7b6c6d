import { listChildren } from '@bank/domain/bank/queries';
import type { Child } from '@bank/domain/family/child';
import { mdiCalendarSyncOutline, mdiLockOutline, mdiSchoolOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBank } from '../../state/bankHooks';
import { useChildLock } from '../../state/childLockHooks';
import { usePreference } from '../../state/usePreference';
import { Button } from '../../ui/Button';
import { ChildPickerDialog } from '../../ui/ChildPickerDialog';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useSnackbar } from '../../ui/SnackbarProvider';

/** Links to the main features that the family does not use yet. */
export function NextSteps() {
  const bank = useBank();
  const { hasPin } = useChildLock();
  const showSnackbar = useSnackbar();
  const [isHidden, setIsHidden] = usePreference('nextStepsHidden');
  const children = listChildren(bank);
  const hasSchedule = bank.schedules.listLive().length > 0;
  const hasTeachingRate = children.some((child) => child.teachingRate !== null);
  const isComplete = hasSchedule && hasTeachingRate && hasPin;
  if (isHidden || isComplete || children.length === 0) return null;

  async function hideSteps() {
    const result = await setIsHidden(true);
    if (!result.ok) showSnackbar({ message: result.message });
  }

  return (
    <Section
      title="Next steps"
      gap="none"
      action={
        <Button
          compact
          variant="text"
          label="Hide"
          accessibilityLabel="Hide next steps"
          onPress={hideSteps}
        />
      }
    >
      {!hasSchedule && (
        <StepRow
          routeName="PocketMoney"
          icon={mdiCalendarSyncOutline}
          title="Set up pocket money"
          description="Paid by itself, every week or month"
        />
      )}
      {!hasTeachingRate && (
        <StepRow
          routeName="TeachingRate"
          icon={mdiSchoolOutline}
          title="Choose a teaching rate"
          description="Make interest big enough to notice"
        />
      )}
      {!hasPin && (
        <StepRow
          routeName="HandOver"
          icon={mdiLockOutline}
          title="Hand the app to your child"
          description="They can look, but not change anything"
        />
      )}
    </Section>
  );
}

interface StepRowProps {
  routeName: 'PocketMoney' | 'TeachingRate' | 'HandOver';
  icon: string;
  title: string;
  description: string;
}

function StepRow({ routeName, ...rowProps }: StepRowProps) {
  const navigation = useNavigation();
  const children = listChildren(useBank());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const onlyChild = children.length === 1 ? children[0] : undefined;
  const openStep = (child: Child) => navigation.navigate(routeName, { childId: child.id });
  return (
    <>
      <ListRow
        {...rowProps}
        onPress={() => (onlyChild ? openStep(onlyChild) : setIsPickerOpen(true))}
      />
      <ChildPickerDialog
        visible={isPickerOpen}
        title="For which child?"
        options={children}
        onSelect={openStep}
        onDismiss={() => setIsPickerOpen(false)}
      />
    </>
  );
}
