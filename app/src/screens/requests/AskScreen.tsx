import { mdiChevronRight } from '@mdi/js';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useViewedChildId } from '../../state/childLockHooks';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { Screen } from '../../ui/Screen';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';
import { ChildScope } from '../child-view/ChildScope';
import { ASK_FORMS, ASK_KINDS, type AskKind } from './askForms';
import { ChildRequests } from './ChildRequests';
import { RefusedRequests } from './RefusedRequests';
import { REQUEST_KINDS } from './requestKinds';

const ANSWER_LIMITS = { dayCount: 60, rowCount: 30 };

export function AskScreen({ navigation }: ScreenProps<'Ask'>) {
  return (
    <ChildScope childId={useViewedChildId()}>
      {(child) => (
        <Screen title="Ask a grown-up" subtitle="What would you like to do?" width="form">
          <RefusedRequests />
          {ASK_KINDS.map((kind) => (
            <AskCard
              key={kind}
              kind={kind}
              onPress={() => navigation.navigate('AskForm', { kind })}
            />
          ))}
          <ChildRequests childId={child.id} answerLimits={ANSWER_LIMITS} />
        </Screen>
      )}
    </ChildScope>
  );
}

function AskCard({ kind, onPress }: { kind: AskKind; onPress: () => void }) {
  const { colors } = useAppTheme();
  return (
    <LeafCard tinted onPress={onPress} style={styles.card}>
      <Icon path={REQUEST_KINDS[kind].icon} size={36} color={colors.primary} />
      <AppText variant="heading" style={styles.title}>
        {ASK_FORMS[kind].title}
      </AppText>
      <Icon path={mdiChevronRight} color={colors.primary} />
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
