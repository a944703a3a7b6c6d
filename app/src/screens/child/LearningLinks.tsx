import type { Child } from '@bank/domain/family/child';
import {
  mdiBookOpenPageVariantOutline,
  mdiCalendarStar,
  mdiFileDocumentOutline,
  mdiTabletCellphone,
  mdiTelescope,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function LearningLinks({ child }: { child: Child }) {
  const { navigate } = useNavigation();
  const childId = child.id;
  return (
    <Section title="Look together" gap="none">
      <ListRow
        icon={mdiBookOpenPageVariantOutline}
        title="My money's story"
        description="How the money has grown so far"
        onPress={() => navigate('Story', { childId })}
      />
      <ListRow
        icon={mdiCalendarStar}
        title="This month"
        description="The bonus, and what interest day will pay"
        onPress={() => navigate('ThisMonth', { childId })}
      />
      <ListRow
        icon={mdiTelescope}
        title="What if?"
        description="Save more, wait longer, and see"
        onPress={() => navigate('WhatIf', { childId })}
      />
      <ListRow
        icon={mdiFileDocumentOutline}
        title="Statement"
        description="A month or a year, to print or share"
        onPress={() => navigate('Statement', { childId })}
      />
      <ListRow
        icon={mdiTabletCellphone}
        title={`Connect ${child.name}'s device`}
        description="Their own tablet or phone, to look and ask"
        onPress={() => navigate('PairingCode', { childId })}
      />
    </Section>
  );
}
