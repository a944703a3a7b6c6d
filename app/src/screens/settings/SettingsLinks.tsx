import {
  mdiAccountMultipleOutline,
  mdiBroom,
  mdiDeleteOutline,
  mdiDevices,
  mdiTrayArrowDown,
  mdiTrayArrowUp,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useActor } from '../../state/bankHooks';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useAppTheme } from '../../ui/theme/theme';
import { SignOutRow } from './SignOutRow';

export function SettingsLinks() {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const isOwner = useActor().role === 'OWNER';
  return (
    <>
      <Section title="Your family" gap="none">
        <ListRow
          icon={mdiAccountMultipleOutline}
          title="Grown-ups"
          description="Run the bank with someone else"
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          icon={mdiDevices}
          title="Devices"
          description="See where the bank is signed in"
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon={mdiBroom}
          title="Jobs"
          description="Ways for children to earn"
          onPress={() => navigation.navigate('Jobs')}
        />
      </Section>
      <Section title="Your data" gap="none">
        <ListRow
          icon={mdiTrayArrowDown}
          title="Import"
          description="Bring in a spreadsheet that you already keep"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={mdiTrayArrowUp}
          title="Export and backup"
          description="Take your entries, or the whole bank, with you"
          onPress={() => navigation.navigate('Export')}
        />
        <SignOutRow />
        {isOwner && (
          <ListRow
            leading={<Icon path={mdiDeleteOutline} color={colors.error} />}
            title="Delete all data"
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        )}
      </Section>
    </>
  );
}
