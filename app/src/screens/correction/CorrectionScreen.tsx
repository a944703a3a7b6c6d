import { createRetryEdit } from '@bank/domain/changes/remedies';
import { describeKind } from '@bank/domain/ledger/describeKind';
import { findRefusedEntry, type Entry } from '@bank/domain/ledger/entry';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank } from '../../state/bankHooks';
import { useRefusals } from '../../state/syncHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/FormatContext';
import { LeafCard } from '../../ui/LeafCard';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme/tokens';
import { AccountScope, formatAccountName, type ChildAccount } from '../account/AccountScope';
import { CorrectionPreview } from './CorrectionPreview';
import { useCorrection, type CorrectionOptions } from './useCorrection';

/** Applies, as a correction, a queued change that was refused because its month had closed. */
export function CorrectionScreen({ navigation, route }: ScreenProps<'Correction'>) {
  const { changeId } = route.params;
  const bank = useBank();
  const refusals = useRefusals();
  // Applying the correction removes the refusal while this screen is still mounted.
  const [refused] = useState(() => {
    const change = refusals.find((refusal) => refusal.change.changeId === changeId)?.change;
    const entry = change && findRefusedEntry(bank, change);
    return entry && { entry, edit: createRetryEdit(change) };
  });

  if (!refused) {
    return <NotFoundScreen message="This change no longer needs a correction." />;
  }
  return (
    <AccountScope accountId={refused.entry.accountId}>
      {(account) => (
        <CorrectionView
          {...refused}
          account={account}
          replacesChangeId={changeId}
          onApplied={navigation.goBack}
        />
      )}
    </AccountScope>
  );
}

function CorrectionView({
  account,
  entry,
  ...options
}: CorrectionOptions & { account: ChildAccount; entry: Entry }) {
  const { formatDay, formatMoney } = useFormat();
  const { state, errorMessage, applyButtonProps } = useCorrection(options);
  const kindName = describeKind(entry, account.ledger.account.type);
  const details = [kindName, formatMoney(entry.mills), formatDay(entry.date), entry.note];
  return (
    <Screen
      title="Correction"
      subtitle={formatAccountName(account)}
      width="form"
      scrollable={false}
      errorMessage={errorMessage}
      actions={<Button {...applyButtonProps} />}
    >
      <View style={styles.content}>
        <LeafCard tinted>
          <AppText variant="label">
            {options.edit.row.deleted ? 'Delete this entry' : 'Save this entry'}
          </AppText>
          <AppText>{details.filter(Boolean).join(' · ')}</AppText>
        </LeafCard>
        <CorrectionPreview state={state} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
