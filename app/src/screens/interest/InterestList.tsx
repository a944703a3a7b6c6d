import { listChildLedgers, listChildren } from '@bank/domain/bank/queries';
import { formatMonth } from '@bank/domain/calendar/formatDate';
import type { Child } from '@bank/domain/family/child';
import { sumRunChangesByMonth, type MonthRunTotals } from '@bank/domain/interest/sumRunChanges';
import { sumMills } from '@bank/domain/money/mills';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { ChildAvatar } from '../../ui/ChildAvatar';
import { LeafCard } from '../../ui/LeafCard';
import { ListRow } from '../../ui/ListRow';
import { Plant } from '../../ui/Plant';
import { ScreenList } from '../../ui/ScreenList';
import { spacing } from '../../ui/theme/tokens';
import { AccountInterestRow } from './AccountInterestRow';
import type { InterestFigures } from './useInterestDay';

const VISIBLE_CHILD_COUNT = 4;

function TotalCard({ months, isPosted }: { months: MonthRunTotals[]; isPosted: boolean }) {
  const [first] = months;
  if (!first) return null;
  const firstMonth = formatMonth(first.month);
  const totalMills = sumMills(months.map((month) => month.totalMills));
  return (
    <LeafCard tinted style={styles.totalCard}>
      <View style={styles.text}>
        <AppText variant="label">{isPosted ? 'Paid in all' : 'To pay in all'}</AppText>
        <AmountText size="large" mills={totalMills} testID="interest-total" />
        <AppText variant="secondary" tone="default">
          {months.length === 1 ? `For ${firstMonth}` : `${months.length} months from ${firstMonth}`}
        </AppText>
      </View>
      <Plant progress={isPosted ? 1 : 0.5} size={80} />
    </LeafCard>
  );
}

function GroupHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.heading}>
      {children}
      <AppText variant="heading" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
    </View>
  );
}

function ChildInterest({ child, figures }: { child: Child; figures: InterestFigures }) {
  return (
    <>
      <GroupHeading title={child.name}>
        <ChildAvatar name={child.name} colour={child.colour} />
      </GroupHeading>
      {listChildLedgers(figures.bank, child.id).map((ledger) => (
        <AccountInterestRow
          key={ledger.account.id}
          child={child}
          ledger={ledger}
          figures={figures}
        />
      ))}
    </>
  );
}

function MonthInterest({ totals, isFirst }: { totals: MonthRunTotals; isFirst: boolean }) {
  return (
    <>
      {isFirst && <GroupHeading title="Month by month" />}
      <ListRow
        title={formatMonth(totals.month)}
        description={totals.redoneRunCount > 0 ? 'Redone at the rates it had' : undefined}
        trailing={<AmountText signed mills={totals.totalMills} />}
      />
    </>
  );
}

interface InterestListProps {
  figures: InterestFigures;
  isPosted: boolean;
  header?: ReactNode;
}

/** Lists the total, each child's accounts and, when there are several, each month. */
export function InterestList({ figures, isPosted, header }: InterestListProps) {
  const months = useMemo(() => sumRunChangesByMonth(figures.runChanges), [figures]);
  return (
    <ScreenList<Child | MonthRunTotals>
      tabIndex={0}
      data={[...listChildren(figures.bank), ...(months.length > 1 ? months : [])]}
      initialNumToRender={VISIBLE_CHILD_COUNT}
      keyExtractor={(item) => ('month' in item ? item.month : item.id)}
      ListHeaderComponent={
        <>
          {header}
          <TotalCard months={months} isPosted={isPosted} />
        </>
      }
      renderItem={({ item }) =>
        'month' in item ? (
          <MonthInterest totals={item} isFirst={item === months[0]} />
        ) : (
          <ChildInterest child={item} figures={figures} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  totalCard: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
});
