import { listOpenGoals } from '@bank/domain/bank/queries';
import type { Child } from '@bank/domain/family/child';
import { formatRate } from '@bank/domain/interest/rate';
import {
  mdiBookOpenPageVariantOutline,
  mdiCalendarStar,
  mdiFlagVariantOutline,
  mdiSchoolOutline,
  mdiTelescope,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useBank } from '../../state/bankHooks';
import { useFormat } from '../../ui/FormatContext';
import { ListRow } from '../../ui/ListRow';

/** The parent's links from the Child screen to the simulator. */
export function SimulatorRows({ child }: { child: Child }) {
  const { navigate } = useNavigation();
  const { formatMonth } = useFormat();
  const { id: childId, teachingRate, teachingFrom } = child;
  const [firstGoal] = listOpenGoals(useBank(), childId);
  return (
    <>
      <ListRow
        icon={mdiSchoolOutline}
        title="Teaching rate"
        description={
          teachingRate !== null && teachingFrom !== null
            ? `${formatRate(teachingRate)} a month from ${formatMonth(teachingFrom)}`
            : 'Make interest big enough to notice'
        }
        onPress={() => navigate('TeachingRate', { childId })}
      />
      <ListRow
        icon={mdiFlagVariantOutline}
        title="Goals"
        description={firstGoal ? `Saving for ${firstGoal.name}` : 'Add something to save for'}
        onPress={() => navigate('Goals', { childId })}
      />
      <ListRow
        icon={mdiBookOpenPageVariantOutline}
        title="My money's story"
        onPress={() => navigate('Story', { childId })}
      />
      <ListRow
        icon={mdiCalendarStar}
        title="This month"
        onPress={() => navigate('ThisMonth', { childId })}
      />
      <ListRow
        icon={mdiTelescope}
        title="What if?"
        onPress={() => navigate('WhatIf', { childId })}
      />
    </>
  );
}
