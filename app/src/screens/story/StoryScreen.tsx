import { addMonths, getLastDay, getMonth } from '@bank/domain/calendar/month';
import type { Child } from '@bank/domain/family/child';
import { sumLayers } from '@bank/domain/simulator/layers';
import { getStory } from '@bank/domain/simulator/story';
import { useMemo, useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank, useToday } from '../../state/bankHooks';
import { StoryChart } from '../../ui/charts/StoryChart';
import { Columns } from '../../ui/Columns';
import { EmptyState } from '../../ui/EmptyState';
import { LeafCard } from '../../ui/LeafCard';
import { Screen } from '../../ui/Screen';
import { SegmentedChoice } from '../../ui/SegmentedChoice';
import { ChildScope } from '../child/ChildScope';
import { RecentInterest } from './RecentInterest';
import { StorySummary } from './StorySummary';

const RANGE_OPTIONS = [
  { value: 'all', label: 'From the start' },
  { value: 'year', label: 'Last 12 months' },
] as const;

type Range = (typeof RANGE_OPTIONS)[number]['value'];

export function StoryScreen({ route }: ScreenProps<'Story'>) {
  return (
    <ChildScope childId={route.params.childId}>
      {(child) => (
        <Screen title="My money's story">
          <Story child={child} />
        </Screen>
      )}
    </ChildScope>
  );
}

function Story({ child }: { child: Child }) {
  const bank = useBank();
  const today = useToday();
  const [range, setRange] = useState<Range>('all');
  const yearStart = getLastDay(addMonths(getMonth(today), -12));
  const from = range === 'year' ? yearStart : undefined;
  const points = useMemo(
    () => getStory(bank, child.id, { from, through: today }),
    [bank, child.id, from, today],
  );

  const latestPoint = points[points.length - 1];
  const spansYear = points.some((point) => point.day <= yearStart);
  const isEmpty = range === 'all' && points.every((point) => sumLayers(point) === 0);
  if (latestPoint === undefined || isEmpty) {
    return (
      <EmptyState
        title="Your story starts here"
        message="Put some money in, then come back to watch it grow."
      />
    );
  }

  return (
    <Columns>
      <>
        <LeafCard>
          <StoryChart points={points} />
        </LeafCard>
        {spansYear && (
          <SegmentedChoice
            label="Period"
            options={RANGE_OPTIONS}
            value={range}
            onChange={setRange}
          />
        )}
      </>
      <>
        <StorySummary layers={latestPoint} />
        <RecentInterest childId={child.id} />
      </>
    </Columns>
  );
}
