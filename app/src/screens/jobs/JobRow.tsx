import { listChildren } from '@bank/domain/bank/queries';
import { getWeekStart } from '@bank/domain/calendar/day';
import type { Child } from '@bank/domain/family/child';
import { isJobOfferedTo, isJobPaid, type Job } from '@bank/domain/jobs/job';
import { getJobStatus, type JobStatus } from '@bank/domain/jobs/jobStatus';
import { getAmountMills } from '@bank/domain/money/mills';
import { createJobPaymentEdit } from '@bank/domain/requests/requestEdits';
import { mdiCheck, mdiPencilOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBank, useToday } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ChildPickerDialog } from '../../ui/ChildPickerDialog';
import { useFormat } from '../../ui/FormatContext';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { REPEAT_NAMES } from './repeatNames';

export function JobRow({ job }: { job: Job }) {
  const navigation = useNavigation();
  const bank = useBank();
  const week = getWeekStart(useToday());
  const { formatMoney } = useFormat();
  const eligibleChildren = listChildren(bank).filter((child) => isJobOfferedTo(job, child.id));

  function formatNames(status: JobStatus): string {
    return eligibleChildren
      .filter((child) => getJobStatus(bank, job, child.id, week) === status)
      .map((child) => child.name)
      .join(', ');
  }
  const waitingNames = formatNames('WAITING');
  const paidNames = formatNames('APPROVED');

  return (
    <ListRow
      title={job.title}
      description={`${formatMoney(getAmountMills(job))} · ${REPEAT_NAMES[job.repeat]}`}
      trailing={
        <View style={styles.controls}>
          <IconButton
            icon={mdiPencilOutline}
            label={`Edit ${job.title}`}
            onPress={() => navigation.navigate('EditJob', { jobId: job.id })}
          />
          <PayButton job={job} eligibleChildren={eligibleChildren} />
        </View>
      }
    >
      {waitingNames !== '' && (
        <AppText variant="secondaryLabel" tone="interest">
          Marked Done by {waitingNames}
        </AppText>
      )}
      {paidNames !== '' && (
        <AppText variant="secondaryLabel" tone="moneyIn">
          Paid to {paidNames}
        </AppText>
      )}
    </ListRow>
  );
}

function PayButton({ job, eligibleChildren }: { job: Job; eligibleChildren: Child[] }) {
  const today = useToday();
  const { submitEdit } = useEdits();
  const showSnackbar = useSnackbar();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isPaid = isJobPaid(job, getWeekStart(today));
  const label = isPaid ? 'Paid' : 'Pay';
  const onlyChild = eligibleChildren.length === 1 ? eligibleChildren[0] : undefined;

  async function payChild(child: Child) {
    const result = await submitEdit(createJobPaymentEdit(job, child.id, today));
    showSnackbar({ message: result.ok ? `Paid into ${child.name}'s Everyday` : result.message });
  }

  return (
    <>
      <Button
        variant="tonal"
        icon={mdiCheck}
        label={label}
        accessibilityLabel={`${label} for ${job.title}`}
        disabled={isPaid || eligibleChildren.length === 0}
        onPress={() => (onlyChild ? void payChild(onlyChild) : setIsPickerOpen(true))}
      />
      <ChildPickerDialog
        visible={isPickerOpen}
        title="Who did it?"
        options={eligibleChildren}
        onSelect={(child) => void payChild(child)}
        onDismiss={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', alignItems: 'center' } });
