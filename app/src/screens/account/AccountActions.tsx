import { mdiMinus, mdiPlus, mdiSwapHorizontal } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';

export const AccountActions = memo(function AccountActions({ accountId }: { accountId: string }) {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        compact
        label="Lodge"
        icon={mdiPlus}
        onPress={() => navigation.navigate('NewTransaction', { accountId, kind: 'LODGEMENT' })}
      />
      <Button
        compact
        variant="tonal"
        label="Move"
        icon={mdiSwapHorizontal}
        onPress={() => navigation.navigate('Transfer', { accountId })}
      />
      <Button
        compact
        label="Withdraw"
        icon={mdiMinus}
        onPress={() => navigation.navigate('NewTransaction', { accountId, kind: 'WITHDRAWAL' })}
      />
    </ButtonRow>
  );
});
