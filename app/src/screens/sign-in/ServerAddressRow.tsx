import { mdiServerOutline } from '@mdi/js';
import { useState } from 'react';
import { useSession, useSessionActions } from '../../state/sessionHooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { TextBox } from '../../ui/TextBox';

export function ServerAddressRow() {
  const { serverUrl } = useSession();
  const { setServerUrl } = useSessionActions();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState(serverUrl);
  const [error, setError] = useState<string>();

  async function saveAddress() {
    const result = await setServerUrl(text);
    setError(result.ok ? undefined : result.message);
    setIsOpen(!result.ok);
  }

  return (
    <>
      <ListRow
        icon={mdiServerOutline}
        title="Server"
        description={serverUrl}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title="Your family's server"
        onDismiss={() => setIsOpen(false)}
        actions={
          <>
            <Button variant="text" label="Cancel" onPress={() => setIsOpen(false)} />
            <Button label="Save" onPress={() => void saveAddress()} />
          </>
        }
      >
        <TextBox
          label="Server address"
          hint="For example https://bank.example.com"
          error={error}
          autoFocus
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => void saveAddress()}
        />
      </Dialog>
    </>
  );
}
