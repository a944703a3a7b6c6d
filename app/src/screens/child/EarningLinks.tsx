import { listOpenGoals } from '@bank/domain/bank/queries';
import type { Child } from '@bank/domain/family/child';
import { formatRate } from '@bank/domain/interest/rate';
import { mdiBroom, mdiFlagVariantOutline, mdiSchoolOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useBank } from '../../state/bankHooks';
import { useFormat } from '../../ui/FormatContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { PocketMoneyRow } from '../pocket-money/PocketMoneyRow';

export function EarningLinks({ child }: { child: Child }) {
  const { navigate } = useNavigation();
  const { formatMonth } = useFormat();
  const { id: childId, teachingRate, teachingFrom } = child;
  const [firstGoal] = listOpenGoals(useBank(), childId);
  return (
    <Section title="Earn and save" gap="none">
      <PocketMoneyRow childId={childId} />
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
        icon={mdiBroom}
        title="Jobs"
        description="Ways to earn a little more"
        onPress={() => navigate('Jobs')}
      />
    </Section>
  );
}
