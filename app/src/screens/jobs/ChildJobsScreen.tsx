import { getWeekStart } from '@bank/domain/calendar/day';
import { isJobOfferedTo } from '@bank/domain/jobs/job';
import { listCurrentJobs } from '@bank/domain/jobs/jobStatus';
import { useBank, useToday } from '../../state/bankHooks';
import { useViewedChildId } from '../../state/childLockHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { Screen } from '../../ui/Screen';
import { ChildScope } from '../child/ChildScope';
import { RefusedRequests } from '../requests/RefusedRequests';
import { ChildJobCard } from './ChildJobCard';

const MIN_CARD_WIDTH = 320;

export function ChildJobsScreen() {
  return (
    <ChildScope childId={useViewedChildId()}>
      {(child) => (
        <Screen title="My jobs">
          <RefusedRequests />
          <ChildJobList childId={child.id} />
        </Screen>
      )}
    </ChildScope>
  );
}

function ChildJobList({ childId }: { childId: string }) {
  const week = getWeekStart(useToday());
  const jobs = listCurrentJobs(useBank(), week).filter((job) => isJobOfferedTo(job, childId));
  if (jobs.length === 0) {
    return <EmptyState title="No jobs right now" message="Ask a grown-up if you can help." />;
  }
  return (
    <Grid minItemWidth={MIN_CARD_WIDTH}>
      {jobs.map((job) => (
        <ChildJobCard key={job.id} job={job} childId={childId} />
      ))}
    </Grid>
  );
}
