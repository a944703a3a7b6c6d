import { getMonth, type Month } from '@bank/domain/calendar/month';
import { getRunTotalMills, type InterestRun } from '@bank/domain/interest/interestRun';
import { isMonthImported } from '@bank/domain/ledger/ledger';
import { summariseHistory, type MonthlySummary } from '@bank/domain/ledger/summaries';
import { useMemo, useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useToday } from '../../state/bankHooks';
import { usePostInterest } from '../../state/interestHooks';
import { useIsOnline } from '../../state/syncHooks';
import { useEdits } from '../../state/useEdits';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { EmptyState } from '../../ui/EmptyState';
import { useFormat } from '../../ui/FormatContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenList } from '../../ui/ScreenList';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { AccountScope, formatAccountName, type ChildAccount } from '../account/AccountScope';
import { INTEREST_OFFLINE_MESSAGE } from '../interest/offlineMessage';
import { SummaryRow } from './SummaryRow';

const VISIBLE_MONTH_COUNT = 5;
const OUT_OF_DATE_MESSAGE = 'The balance has changed since this interest was paid.';

export function SummariesScreen({ route }: ScreenProps<'Summaries'>) {
  return (
    <AccountScope accountId={route.params.accountId}>
      {(account) => <SummariesView {...account} />}
    </AccountScope>
  );
}

function SummariesView({ child, ledger }: ChildAccount) {
  const currentMonth = getMonth(useToday());
  const isOnline = useIsOnline();
  const { formatMoney, formatMonth } = useFormat();
  const { submitEdit } = useEdits();
  const recalculation = usePostInterest();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const [errorMessage, setErrorMessage] = useState<string>();
  const summaries = useMemo(
    () => summariseHistory(ledger, currentMonth).reverse(),
    [ledger, currentMonth],
  );

  async function reopenMonth(run: InterestRun) {
    const paidAmount = formatMoney(getRunTotalMills(run));
    const isConfirmed = await confirmAction({
      title: `Reopen ${formatMonth(run.month)}?`,
      message: `Its ${paidAmount} of interest and bonus is taken back, and its entries can be changed again. Run monthly interest to close it afterwards.`,
      confirmLabel: 'Reopen',
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await submitEdit({ table: 'interestRuns', row: { id: run.id, deleted: true } });
    setErrorMessage(result.ok ? undefined : `Couldn't reopen: ${result.message}`);
  }

  function recalculateFrom(month: Month) {
    setErrorMessage(undefined);
    recalculation.mutate(
      { type: 'RECALCULATE', accountIds: [ledger.account.id], month },
      {
        onSuccess: () => showSnackbar({ message: `Interest redone from ${formatMonth(month)} on` }),
        onError: (error) => setErrorMessage(error.message),
      },
    );
  }

  function renderSummary(summary: MonthlySummary) {
    const { month, run, outOfDate } = summary;
    const reopenButton = run && !isMonthImported(ledger, month) && (
      <Button
        compact
        variant="text"
        label="Reopen"
        accessibilityLabel={`Reopen ${formatMonth(month)}`}
        onPress={() => void reopenMonth(run)}
      />
    );
    return (
      <SummaryRow summary={summary} headerAction={reopenButton}>
        {outOfDate && (
          <Notice
            tone="warning"
            message={isOnline ? OUT_OF_DATE_MESSAGE : INTEREST_OFFLINE_MESSAGE}
          >
            <Button
              variant="surface"
              label="Recalculate"
              disabled={!isOnline}
              loading={recalculation.isPending}
              onPress={() => recalculateFrom(month)}
            />
          </Notice>
        )}
      </SummaryRow>
    );
  }

  return (
    <Screen
      title="Monthly summaries"
      subtitle={formatAccountName({ child, ledger })}
      scrollable={false}
      errorMessage={errorMessage}
    >
      <ScreenList
        tabIndex={0}
        data={summaries}
        initialNumToRender={VISIBLE_MONTH_COUNT}
        maxToRenderPerBatch={VISIBLE_MONTH_COUNT}
        keyExtractor={({ month }) => month}
        renderItem={({ item }) => renderSummary(item)}
        ListEmptyComponent={
          <EmptyState title="No months yet" message="Lodge some money to start the first one." />
        }
      />
    </Screen>
  );
}
