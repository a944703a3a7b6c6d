import { listChildren, listMembers } from '@bank/domain/bank/queries';
import { mdiQrcode } from '@mdi/js';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useActor, useBank } from '../../state/bankHooks';
import { useSignedInDevices } from '../../state/signedInDeviceHooks';
import { Button } from '../../ui/Button';
import { ChildPickerDialog } from '../../ui/ChildPickerDialog';
import { QueryNotice } from '../../ui/QueryNotice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const bank = useBank();
  const actor = useActor();
  const query = useSignedInDevices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const children = listChildren(bank);
  const groups = [...listMembers(bank), ...children]
    .map(({ id, name }) => ({
      id,
      name,
      devices: query.data?.filter((device) => device.actor.id === id) ?? [],
    }))
    .filter(({ devices }) => devices.length > 0);

  return (
    <Screen
      title="Devices"
      subtitle="Signed in to your bank"
      width="form"
      actions={
        children.length > 0 && (
          <Button
            icon={mdiQrcode}
            label="Connect a child's device"
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      <QueryNotice query={query} loadingLabel="Loading devices" />
      {groups.map(({ id, name, devices }) => (
        <Section key={id} title={id === actor.id ? 'You' : name} gap="none">
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} actorName={name} />
          ))}
        </Section>
      ))}
      <ChildPickerDialog
        visible={isPickerOpen}
        title="Whose device is it?"
        options={children}
        onSelect={(child) => navigation.navigate('PairingCode', { childId: child.id })}
        onDismiss={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
