import type { Child } from '@bank/domain/family/child';
import { getAmountMills } from '@bank/domain/money/mills';
import type { ChildRequest } from '@bank/domain/requests/request';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { ChildAvatar } from '../../ui/ChildAvatar';
import { useFormat } from '../../ui/FormatContext';
import { spacing } from '../../ui/theme/tokens';
import { formatRequestNote, REQUEST_KINDS } from './requestKinds';

interface RequestSummaryProps {
  request: ChildRequest;
  child: Child;
  /** Further lines below the note. */
  children?: ReactNode;
}

export function RequestSummary({ request, child, children }: RequestSummaryProps) {
  const amount = useFormat().formatMoney(getAmountMills(request));
  const note = formatRequestNote(request);
  return (
    <View style={styles.summary}>
      <ChildAvatar name={child.name} colour={child.colour} />
      <View style={styles.text}>
        <AppText variant="label">
          {REQUEST_KINDS[request.kind].describeForParent(child.name, amount)}
        </AppText>
        {note !== '' && <AppText>{note}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
