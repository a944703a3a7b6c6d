import { mdiChatQuestionOutline } from '@mdi/js';
import type { Statement } from '@bank/domain/statements/buildStatement';
import { View } from 'react-native';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { LeafCard } from '../../ui/LeafCard';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import type { StatementText } from './describeStatement';

interface StatementPreviewProps {
  statement: Statement;
  text: StatementText;
}

export function StatementPreview({ statement: { totals }, text }: StatementPreviewProps) {
  return (
    <>
      <LeafCard tinted>
        <AppText variant="label">On {text.lastDay}</AppText>
        <AmountText size="hero" mills={totals.closingMills} />
      </LeafCard>
      <View>
        <ListRow title="At the start" trailing={<AmountText mills={totals.openingMills} />} />
        <ListRow title="Put in" trailing={<AmountText signed mills={totals.putInMills} />} />
        <ListRow title="Taken out" trailing={<AmountText signed mills={-totals.takenOutMills} />} />
        <ListRow
          title="Interest and bonus"
          trailing={<AmountText signed tone="interest" mills={totals.interestMills} />}
        />
      </View>
      <Notice
        icon={mdiChatQuestionOutline}
        title="Something to talk about"
        message={text.question}
      />
      <AppText variant="secondary">
        The full statement also has the growth chart, the interest worked out and every entry.
      </AppText>
    </>
  );
}
