import {
  mdiBookOpenPageVariantOutline,
  mdiBroom,
  mdiFlagVariantOutline,
  mdiHandFrontRightOutline,
  mdiHelpCircleOutline,
  mdiTelescope,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme/tokens';
import { ActivityTile } from './ActivityTile';

interface ActivityTilesProps {
  childId: string;
  /** Omits the screens that need reading. */
  isSimpleMode?: boolean;
}

export function ActivityTiles({ childId, isSimpleMode = false }: ActivityTilesProps) {
  const { navigate } = useNavigation();
  return (
    <View style={styles.tiles}>
      {!isSimpleMode && (
        <>
          <ActivityTile
            icon={mdiBookOpenPageVariantOutline}
            label="My story"
            onPress={() => navigate('Story', { childId })}
          />
          <ActivityTile
            icon={mdiTelescope}
            label="What if?"
            onPress={() => navigate('WhatIf', { childId })}
          />
          <ActivityTile
            icon={mdiHelpCircleOutline}
            label="Guess"
            onPress={() => navigate('WhatIf', { childId, mode: 'guess' })}
          />
          <ActivityTile
            icon={mdiFlagVariantOutline}
            label="Goals"
            onPress={() => navigate('Goals', { childId })}
          />
        </>
      )}
      <ActivityTile icon={mdiBroom} label="Jobs" onPress={() => navigate('ChildJobs')} />
      <ActivityTile
        icon={mdiHandFrontRightOutline}
        label="Ask"
        onPress={() => navigate('RequestMenu')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
