import { getWeekStart } from '@bank/domain/calendar/day';
import type { Job } from '@bank/domain/jobs/job';
import { findJobRequest, getJobStatus } from '@bank/domain/jobs/jobStatus';
import { getAmountMills } from '@bank/domain/money/mills';
import { createJobDoneEdit } from '@bank/domain/requests/requestEdits';
import { mdiAccountCheckOutline, mdiCheck, mdiCheckCircle, mdiTimerSand } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { useBank, useToday } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { useAppTheme } from '../../ui/theme/theme';
import { layout, spacing, wrappingItem } from '../../ui/theme/tokens';
import { REPEAT_NAMES } from './repeatNames';

const STATUS_LINES = {
  WAITING: { icon: mdiTimerSand, text: 'A grown-up will check it' },
  APPROVED: { icon: mdiCheckCircle, text: 'Paid. Well done!' },
  PAID_TO_SIBLING: { icon: mdiAccountCheckOutline, text: 'Someone else did this one' },
};

export function ChildJobCard({ job, childId }: { job: Job; childId: string }) {
  const bank = useBank();
  const today = useToday();
  const { colors } = useAppTheme();
  const { submitEdit } = useEdits();
  const showSnackbar = useSnackbar();
  const week = getWeekStart(today);
  const status = getJobStatus(bank, job, childId, week);
  const reply = findJobRequest(bank, job, childId, week)?.reply;
  const canMarkDone = status === 'OPEN' || status === 'DECLINED';

  async function markDone() {
    const result = await submitEdit(createJobDoneEdit(job, childId, today));
    if (!result.ok) showSnackbar({ message: result.message });
  }

  return (
    <LeafCard tinted={canMarkDone} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="heading">{job.title}</AppText>
          <AppText tone="muted">{REPEAT_NAMES[job.repeat]}</AppText>
        </View>
        <AmountText mills={getAmountMills(job)} size="large" tone="primary" />
      </View>
      {status === 'DECLINED' && (
        <AppText variant="child">A grown-up said: “{reply || 'Not this time'}”</AppText>
      )}
      {canMarkDone ? (
        <Button
          icon={mdiCheck}
          label="Done"
          accessibilityLabel={`Done: ${job.title}`}
          onPress={() => void markDone()}
        />
      ) : (
        <View role="status" style={styles.status}>
          <Icon path={STATUS_LINES[status].icon} color={colors.primary} />
          <AppText variant="child" style={styles.statusText}>
            {STATUS_LINES[status].text}
          </AppText>
        </View>
      )}
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  header: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { ...wrappingItem, flexBasis: 160 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
  },
  statusText: { flex: 1 },
});
