import { monthSchema } from '@bank/domain/bank/fields';
import { formatMonth } from '@bank/domain/calendar/formatDate';
import { getMonth } from '@bank/domain/calendar/month';
import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import { listMonthTransactions } from '@bank/domain/ledger/listMonthTransactions';
import { getFirstMonth } from '@bank/domain/ledger/summaries';
import { mdiCalendarMonthOutline, mdiMagnify } from '@mdi/js';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useToday } from '../../state/bankHooks';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { MonthSelector } from '../../ui/MonthSelector';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme/tokens';
import { useIsWide } from '../../ui/useIsWide';
import { AccountActions } from './AccountActions';
import { AccountScope, type ChildAccount } from './AccountScope';
import { BalanceCard } from './BalanceCard';
import { FileLinks } from './FileLinks';
import { TransactionList } from './TransactionList';

export function AccountScreen(props: ScreenProps<'Account'>) {
  return (
    <AccountScope accountId={props.route.params.accountId}>
      {(account) => <AccountView {...account} {...props} />}
    </AccountScope>
  );
}

function AccountView({ child, ledger, navigation, route }: ChildAccount & ScreenProps<'Account'>) {
  const isWide = useIsWide();
  const { id: accountId, type } = ledger.account;
  const currentMonth = getMonth(useToday());
  const firstMonth = getFirstMonth(ledger);
  const month = monthSchema.safeParse(route.params.month).data ?? currentMonth;
  const items = useMemo(
    () => listMonthTransactions(ledger, month).map((transaction) => ({ transaction })),
    [ledger, month],
  );

  const overview = (
    <View>
      <BalanceCard account={ledger.account} />
      <ListRow
        title="Monthly summaries"
        icon={mdiCalendarMonthOutline}
        onPress={() => navigation.navigate('Summaries', { accountId })}
      />
    </View>
  );
  const header = (
    <>
      {!isWide && overview}
      <MonthSelector
        month={month}
        min={firstMonth ?? currentMonth}
        max={currentMonth}
        onChange={(selectedMonth) => navigation.setParams({ month: selectedMonth })}
      />
    </>
  );
  const emptyState =
    firstMonth === null ? (
      <EmptyState title="No money here yet" message="Lodge the first amount and watch it grow." />
    ) : (
      <EmptyState
        title={`Nothing in ${formatMonth(month)}`}
        message="Choose another month, or lodge some money."
      />
    );

  return (
    <Screen
      title={ACCOUNT_NAMES[type]}
      subtitle={child.name}
      scrollable={false}
      headerActions={
        <IconButton
          icon={mdiMagnify}
          label="Search"
          onPress={() => navigation.navigate('Search', { accountId })}
        />
      }
      actions={<AccountActions accountId={accountId} />}
    >
      <View style={styles.columns}>
        {isWide && (
          <ScrollView style={styles.sideColumn} contentContainerStyle={styles.sideContent}>
            {overview}
            <FileLinks accountId={accountId} />
          </ScrollView>
        )}
        <View style={styles.listColumn}>
          <TransactionList
            items={items}
            accountType={type}
            header={header}
            footer={isWide ? undefined : <FileLinks accountId={accountId} />}
            emptyState={emptyState}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { flexGrow: 4, flexBasis: 0 },
  sideContent: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  listColumn: { flex: 5 },
});
