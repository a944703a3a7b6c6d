import type { Child } from '@bank/domain/family/child';
import { mdiBroom, mdiFileDocumentOutline, mdiTabletCellphone } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { SimulatorRows } from '../child-view/SimulatorRows';
import { PocketMoneyRow } from '../pocket-money/PocketMoneyRow';

export function ChildLinks({ child }: { child: Child }) {
  const navigation = useNavigation();
  const childId = child.id;
  return (
    <View>
      <PocketMoneyRow childId={childId} />
      <ListRow
        icon={mdiBroom}
        title="Jobs"
        description="Ways to earn a little more"
        onPress={() => navigation.navigate('Jobs')}
      />
      <SimulatorRows child={child} />
      <ListRow
        icon={mdiFileDocumentOutline}
        title="Statement"
        description="A month or a year, to print or share"
        onPress={() => navigation.navigate('Statement', { childId })}
      />
      <ListRow
        icon={mdiTabletCellphone}
        title={`Connect ${child.name}'s device`}
        description="To look and to ask, without an e-mail address"
        onPress={() => navigation.navigate('PairingCode', { childId })}
      />
    </View>
  );
}
