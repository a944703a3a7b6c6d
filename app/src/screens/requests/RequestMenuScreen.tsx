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
import { ChildScope } from '../child/ChildScope';
import { ChildRequests } from './ChildRequests';
import { RefusedRequests } from './RefusedRequests';
import { REQUEST_FORMS, REQUEST_FORM_KINDS, type RequestFormKind } from './requestForms';
import { REQUEST_KINDS } from './requestKinds';

const ANSWER_LIMITS = { dayCount: 60, rowCount: 30 };

export function RequestMenuScreen({ navigation }: ScreenProps<'RequestMenu'>) {
  return (
    <ChildScope childId={useViewedChildId()}>
      {(child) => (
        <Screen title="Ask a grown-up" subtitle="What would you like to do?" width="form">
          <RefusedRequests />
          {REQUEST_FORM_KINDS.map((kind) => (
            <RequestKindCard
              key={kind}
              kind={kind}
              onPress={() => navigation.navigate('RequestForm', { kind })}
            />
          ))}
          <ChildRequests childId={child.id} answerLimits={ANSWER_LIMITS} />
        </Screen>
      )}
    </ChildScope>
  );
}

function RequestKindCard({ kind, onPress }: { kind: RequestFormKind; onPress: () => void }) {
  const { colors } = useAppTheme();
  return (
    <LeafCard tinted onPress={onPress} style={styles.card}>
      <Icon path={REQUEST_KINDS[kind].icon} size={36} color={colors.primary} />
      <AppText variant="heading" style={styles.title}>
        {REQUEST_FORMS[kind].title}
      </AppText>
      <Icon path={mdiChevronRight} color={colors.primary} />
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
