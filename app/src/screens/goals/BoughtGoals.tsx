import { compareStrings } from '@bank/domain/bank/order';
import { getAmountMills } from '@bank/domain/money/mills';
import { useBank } from '../../state/bankHooks';
import { AmountText } from '../../ui/AmountText';
import { useFormat } from '../../ui/FormatContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const MAX_ROW_COUNT = 20;

export function BoughtGoals({ childId }: { childId: string }) {
  const { formatDay } = useFormat();
  const purchases = useBank()
    .goals.listLive()
    .filter((goal) => goal.childId === childId)
    .flatMap((goal) => (goal.boughtOn === null ? [] : [{ goal, day: goal.boughtOn }]))
    .sort((left, right) => compareStrings(right.day, left.day))
    .slice(0, MAX_ROW_COUNT);
  if (purchases.length === 0) return null;

  return (
    <Section title="Saved for and bought" gap="none">
      {purchases.map(({ goal, day }) => (
        <ListRow
          key={goal.id}
          title={`${goal.emoji} ${goal.name}`}
          description={formatDay(day)}
          trailing={<AmountText mills={getAmountMills(goal)} />}
        />
      ))}
    </Section>
  );
}
