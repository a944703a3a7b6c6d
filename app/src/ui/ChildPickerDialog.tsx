import type { Child } from '@bank/domain/family/child';
import { View } from 'react-native';
import { Button } from './Button';
import { ChildAvatar } from './ChildAvatar';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

interface ChildPickerDialogProps {
  visible: boolean;
  title: string;
  options: readonly Child[];
  onSelect: (child: Child) => void;
  /** Also called before `onSelect`. */
  onDismiss: () => void;
}

export function ChildPickerDialog({ options, onSelect, ...dialogProps }: ChildPickerDialogProps) {
  function selectChild(child: Child) {
    dialogProps.onDismiss();
    onSelect(child);
  }

  return (
    <Dialog
      {...dialogProps}
      actions={<Button variant="text" label="Cancel" onPress={dialogProps.onDismiss} />}
    >
      <View>
        {options.map((child) => (
          <ListRow
            key={child.id}
            leading={<ChildAvatar name={child.name} colour={child.colour} />}
            title={child.name}
            onPress={() => selectChild(child)}
          />
        ))}
      </View>
    </Dialog>
  );
}
