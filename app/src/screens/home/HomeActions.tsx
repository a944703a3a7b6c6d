import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../state/syncHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { INTEREST_OFFLINE_MESSAGE } from '../interest/offlineMessage';
import { useInterestReminder } from './useInterestReminder';

export function HomeActions({ hasChildren }: { hasChildren: boolean }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const reminder = useInterestReminder();
  const caption = isOnline ? reminder : INTEREST_OFFLINE_MESSAGE;
  return (
    <>
      {caption !== null && (
        <AppText
          variant="secondaryLabel"
          tone={isOnline ? 'interest' : 'muted'}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      <ButtonRow>
        <Button
          compact
          variant={hasChildren ? 'tonal' : 'primary'}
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
    </>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
