import { mdiTrayArrowDown, mdiTrayArrowUp } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { spacing } from '../../ui/theme/tokens';

export const FileLinks = memo(function FileLinks({ accountId }: { accountId: string }) {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <ButtonRow>
        <Button
          variant="text"
          label="Import"
          icon={mdiTrayArrowDown}
          onPress={() => navigation.navigate('Import', { accountId })}
        />
        <Button
          variant="text"
          label="Export"
          icon={mdiTrayArrowUp}
          onPress={() => navigation.navigate('Export', { accountId })}
        />
      </ButtonRow>
    </View>
  );
});

const styles = StyleSheet.create({
  links: { paddingTop: spacing.lg },
});
