import { listMembers } from '@bank/domain/bank/queries';
import { mdiAccountPlusOutline } from '@mdi/js';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useActor, useBank } from '../../state/bankHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { LeaveButton } from './LeaveButton';
import { MemberRow } from './MemberRow';
import { SentInvitations } from './SentInvitations';

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const members = listMembers(useBank());
  const isOwner = useActor().role === 'OWNER';
  const inviteButton = (
    <Button
      icon={mdiAccountPlusOutline}
      label="Invite a grown-up"
      onPress={() => navigation.navigate('Invite')}
    />
  );

  return (
    <Screen title="Grown-ups" width="form" actions={isOwner ? inviteButton : <LeaveButton />}>
      <AppText tone="muted">
        Each grown-up signs in with their own e-mail address and can run the whole bank. Only the
        owner can invite or remove people, or delete the bank.
      </AppText>
      <View>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </View>
      {isOwner && <SentInvitations />}
    </Screen>
  );
}
