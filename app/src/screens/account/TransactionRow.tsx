import type { AccountType } from '@bank/domain/ledger/account';
import { describeKind } from '@bank/domain/ledger/describeKind';
import { getSignedMills, type Transaction } from '@bank/domain/ledger/transaction';
import {
  mdiArrowBottomLeft,
  mdiArrowTopRight,
  mdiClockOutline,
  mdiSproutOutline,
  mdiStarOutline,
  mdiSwapHorizontal,
} from '@mdi/js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { useFormat } from '../../ui/FormatContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useAppTheme } from '../../ui/theme/theme';
import { smallLeafShape, spacing } from '../../ui/theme/tokens';

const KIND_STYLES = {
  LODGEMENT: { icon: mdiArrowBottomLeft, tone: 'moneyIn' },
  WITHDRAWAL: { icon: mdiArrowTopRight, tone: 'moneyOut' },
  INTEREST: { icon: mdiSproutOutline, tone: 'interest' },
  BONUS: { icon: mdiStarOutline, tone: 'interest' },
} as const;

interface TransactionRowProps {
  transaction: Transaction;
  accountType: AccountType;
  authorName?: string;
  isWaiting?: boolean;
  /** The running balance after `transaction`. */
  balanceMills?: number;
  onPress?: (transaction: Transaction) => void;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  accountType,
  authorName,
  isWaiting = false,
  balanceMills,
  onPress,
}: TransactionRowProps) {
  const { colors } = useAppTheme();
  const { formatDay, formatMoney } = useFormat();
  const { kind, note, date, counterpartId } = transaction;
  const { icon, tone } = KIND_STYLES[kind];
  const mills = getSignedMills(transaction);
  const isTransfer = counterpartId !== null;
  const kindName = describeKind(transaction, accountType);
  const showsKindBesideDate = note !== '' && (isTransfer || kind === 'BONUS');
  const author = authorName && `by ${authorName}`;
  const details = [formatDay(date), showsKindBesideDate && kindName, author];

  return (
    <ListRow
      title={note || kindName}
      description={details.filter(Boolean).join(' · ')}
      onPress={onPress && (() => onPress(transaction))}
      leading={
        <View style={[styles.icon, { backgroundColor: colors.surface }]}>
          <Icon path={isTransfer ? mdiSwapHorizontal : icon} size={20} color={colors[tone]} />
        </View>
      }
      trailing={
        <View style={styles.amounts}>
          <AmountText signed mills={mills} tone={tone} />
          {balanceMills !== undefined && (
            <AppText variant="secondary">Balance {formatMoney(balanceMills)}</AppText>
          )}
        </View>
      }
    >
      {isWaiting && (
        <View style={styles.waiting}>
          <Icon path={mdiClockOutline} size={16} color={colors.onSurfaceVariant} />
          <AppText variant="secondary">Waiting to be sent</AppText>
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  icon: {
    ...smallLeafShape,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  amounts: { flexShrink: 1, alignItems: 'flex-end' },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
