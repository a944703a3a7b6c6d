import { searchLedger } from '@bank/domain/ledger/searchLedger';
import { LIMITS } from '@bank/domain/limits';
import { getDecimalMark } from '@bank/domain/money/formatMoney';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { EmptyState } from '../../ui/EmptyState';
import { useFormat } from '../../ui/FormatContext';
import { formatCount } from '../../ui/formatCount';
import { Screen } from '../../ui/Screen';
import { TextBox } from '../../ui/TextBox';
import { spacing } from '../../ui/theme/tokens';
import { AccountScope, formatAccountName, type ChildAccount } from '../account/AccountScope';
import { TransactionList } from '../account/TransactionList';

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  return (
    <AccountScope accountId={route.params.accountId}>
      {(account) => <SearchView {...account} />}
    </AccountScope>
  );
}

function SearchView({ child, ledger }: ChildAccount) {
  const { locale } = useFormat();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const results = useMemo(
    () => searchLedger(ledger, deferredQuery, getDecimalMark(locale)),
    [ledger, deferredQuery, locale],
  );
  const emptyState =
    deferredQuery === '' ? (
      <EmptyState title="No entries yet" message="Lodge some money and it will show here." />
    ) : (
      <EmptyState title="Nothing found" message="Try one word of the note, or a whole amount." />
    );

  return (
    <Screen
      title="Search"
      subtitle={formatAccountName({ child, ledger })}
      width="form"
      scrollable={false}
    >
      <View style={styles.searchBox}>
        <TextBox
          autoFocus
          label="Note or amount"
          hint={`${formatCount(results.length, 'result')}, newest first`}
          inputMode="search"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.noteLength}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {/* A new key scrolls the new results to the top. */}
      <TransactionList
        key={deferredQuery}
        items={results}
        accountType={ledger.account.type}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBox: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
