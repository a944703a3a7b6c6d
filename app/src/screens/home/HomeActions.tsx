import { mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../state/syncHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useInterestReminder } from './useInterestReminder';

export function HomeActions({ hasChildren }: { hasChildren: boolean }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const reminder = useInterestReminder();
  return (
    <>
      {reminder !== null && (
        <AppText variant="secondaryLabel" tone="interest" style={styles.caption}>
          {reminder}
        </AppText>
      )}
      <ButtonRow>
        <Button
          compact
          variant={hasChildren ? 'tonal' : 'primary'}
          icon={mdiPlus}
          label="Add child"
          onPress={() => navigation.navigate('AddChild')}
        />
        <Button
          compact
          variant={reminder === null ? 'tonal' : 'primary'}
          label="Run monthly interest"
          disabled={!isOnline}
          onPress={() => navigation.navigate('Interest')}
        />
      </ButtonRow>
      {!isOnline && (
        <AppText variant="secondary" style={styles.caption}>
          Connect to calculate interest
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
