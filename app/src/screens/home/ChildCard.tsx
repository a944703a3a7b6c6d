import type { Child } from '@bank/domain/family/child';
import { getBalanceMills, type Account } from '@bank/domain/ledger/account';
import type { Mills } from '@bank/domain/money/mills';
import { mdiChevronRight } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ChildAvatar } from '../../ui/ChildAvatar';
import { useFormat } from '../../ui/FormatContext';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { ChildTheme } from '../../ui/theme/ChildTheme';
import { useAppTheme } from '../../ui/theme/theme';
import { leafShape, spacing } from '../../ui/theme/tokens';

interface ChildCardProps {
  child: Child;
  everyday: Account;
  totalMills: Mills;
}

/** Memoised, so that a save renders only the card of the child whose balance changed. */
export const ChildCard = memo(function ChildCard({ child, everyday, totalMills }: ChildCardProps) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { formatMoney } = useFormat();
  const spendable = formatMoney(getBalanceMills(everyday));
  const accountId = everyday.id;

  return (
    <ChildTheme colour={child.colour}>
      <LeafCard tinted style={styles.card} testID="child-card">
        <TouchableRipple
          borderless
          role="button"
          onPress={() => navigation.navigate('Child', { childId: child.id })}
          style={styles.summary}
        >
          <>
            <ChildAvatar name={child.name} colour={child.colour} />
            <View style={styles.text}>
              <AppText variant="heading" aria-label={`${child.name}, total`} style={styles.name}>
                {child.name}
              </AppText>
              <View style={styles.amounts}>
                <AmountText mills={totalMills} size="large" />
                <AppText variant="secondary" style={styles.spendable}>
                  Can spend {spendable}
                </AppText>
              </View>
            </View>
            <Icon path={mdiChevronRight} color={colors.onSurfaceVariant} />
          </>
        </TouchableRipple>
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              compact
              variant="surface"
              label="Lodge"
              accessibilityLabel={`Lodge for ${child.name}`}
              onPress={() =>
                navigation.navigate('NewTransaction', { accountId, kind: 'LODGEMENT' })
              }
            />
            <Button
              compact
              variant="surface"
              label="Move"
              accessibilityLabel={`Move for ${child.name}`}
              onPress={() => navigation.navigate('Transfer', { accountId })}
            />
            <Button
              compact
              label="Withdraw"
              accessibilityLabel={`Withdraw for ${child.name}`}
              onPress={() =>
                navigation.navigate('NewTransaction', { accountId, kind: 'WITHDRAWAL' })
              }
            />
          </ButtonRow>
        </View>
      </LeafCard>
    </ChildTheme>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0 },
  summary: {
    ...leafShape,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingStart: spacing.sm,
  },
  name: { flexShrink: 1 },
  amounts: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  spendable: { textAlign: 'right' },
  actions: { padding: spacing.lg, paddingTop: spacing.sm },
});
