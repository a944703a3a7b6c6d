import type { Schedule } from '@bank/domain/schedules/schedule';
import { mdiPause, mdiPlay, mdiStop } from '@mdi/js';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useConfirm } from '../../ui/ConfirmProvider';
import { LeafCard } from '../../ui/LeafCard';
import { describeNextPayday } from './describeSchedule';

interface ScheduleStatusCardProps {
  schedule: Schedule;
  onSetPaused: (paused: boolean) => void;
  onEnd: () => void;
}

export function ScheduleStatusCard({ schedule, onSetPaused, onEnd }: ScheduleStatusCardProps) {
  const confirmAction = useConfirm();
  const { paused } = schedule;

  async function confirmEnd() {
    const isConfirmed = await confirmAction({
      title: 'End pocket money?',
      message: 'There will be no more paydays. What has been paid stays.',
      confirmLabel: 'End pocket money',
      destructive: true,
    });
    if (isConfirmed) onEnd();
  }

  return (
    <LeafCard tinted>
      <AppText variant="heading">{describeNextPayday(schedule)}</AppText>
      <AppText variant="secondary" tone="default">
        {paused ? 'Paydays during a pause are not paid later.' : 'Changes apply from today on.'}
      </AppText>
      <ButtonRow>
        <Button
          variant="surface"
          icon={paused ? mdiPlay : mdiPause}
          label={paused ? 'Resume' : 'Pause'}
          onPress={() => onSetPaused(!paused)}
        />
        <Button variant="surface" icon={mdiStop} label="End" onPress={() => void confirmEnd()} />
      </ButtonRow>
    </LeafCard>
  );
}
