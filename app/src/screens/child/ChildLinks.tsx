import type { Child } from '@bank/domain/family/child';
import { View } from 'react-native';
import { PocketMoneyRow } from '../pocket-money/PocketMoneyRow';

export function ChildLinks({ child }: { child: Child }) {
  return (
    <View>
      <PocketMoneyRow childId={child.id} />
    </View>
  );
}
