import { listChildren } from '@bank/domain/bank/queries';
import { getWeekStart } from '@bank/domain/calendar/day';
import { listCurrentJobs } from '@bank/domain/jobs/jobStatus';
import { mdiPlus } from '@mdi/js';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank, useToday } from '../../state/bankHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFormat } from '../../ui/FormatContext';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { JobRow } from './JobRow';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>) {
  const bank = useBank();
  const week = getWeekStart(useToday());
  const { formatDay } = useFormat();
  const currentJobs = listCurrentJobs(bank, week);
  const groups = [{ id: null, name: 'Any child' }, ...listChildren(bank)]
    .map(({ id, name }) => ({ id, name, jobs: currentJobs.filter((job) => job.childId === id) }))
    .filter(({ jobs }) => jobs.length > 0);

  return (
    <Screen
      title="Jobs"
      subtitle={`Week of ${formatDay(week)}`}
      width="form"
      actions={
        <Button icon={mdiPlus} label="Add job" onPress={() => navigation.navigate('AddJob')} />
      }
    >
      {groups.length === 0 && (
        <EmptyState
          title="Add a paid job"
          message="Your child marks it Done, you approve, and the pay goes into Everyday."
        />
      )}
      {groups.map(({ id, name, jobs }) => (
        <Section key={id ?? name} title={name} gap="none">
          {jobs.map((job) => (
            <JobRow key={job.id} job={job} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
