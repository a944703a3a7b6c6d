import type { Edit } from '@bank/domain/changes/createChange';
import { childSchema, type Child } from '@bank/domain/family/child';
import { isChildNameTaken } from '@bank/domain/family/childName';
import { mdiDeleteOutline } from '@mdi/js';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useBank } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { Button } from '../../ui/Button';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { getSchemaError } from '../../ui/form/validators';
import { Screen } from '../../ui/Screen';
import { ChildTheme } from '../../ui/theme/ChildTheme';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { ColourPicker } from './ColourPicker';

type ChildFields = Pick<Child, 'name' | 'colour'>;

interface ChildFormProps {
  title: string;
  childId: string;
  initialFields: ChildFields;
  createEdit: (fields: ChildFields, initialFields: ChildFields) => Edit;
  onDelete?: (disableDiscardGuard: () => void) => void;
}

export function ChildForm({ title, childId, initialFields, createEdit, onDelete }: ChildFormProps) {
  const closeScreen = useCloseScreen();
  const bank = useBank();
  const { submitEdit } = useEdits();
  const [defaultValues] = useState(initialFields);
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    defaultValues,
    async onSubmit({ value }) {
      const fields = { name: value.name.trim(), colour: value.colour };
      const result = await submitEdit(createEdit(fields, defaultValues));
      if (result.ok) closeScreen();
      else setErrorMessage(result.message);
    },
  });
  const colour = useStore(form.store, (state) => state.values.colour);
  const disableDiscardGuard = useDiscardGuard(form);

  function validateName({ value }: { value: string }) {
    if (isChildNameTaken(bank, value, childId)) return 'Another child already has this name';
    return getSchemaError(childSchema.shape.name, value.trim());
  }

  return (
    <ChildTheme colour={colour}>
      <form.AppForm>
        <Screen
          title={title}
          width="form"
          errorMessage={errorMessage}
          actions={<form.SubmitButton label="Save" />}
        >
          <form.AppField name="name" validators={{ onSubmit: validateName }}>
            {(field) => (
              <field.TextField
                label="Name"
                autoFocus={defaultValues.name === ''}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
              />
            )}
          </form.AppField>
          <form.Field name="colour">
            {(field) => <ColourPicker value={colour} onChange={field.handleChange} />}
          </form.Field>
          {onDelete !== undefined && (
            <Button
              variant="danger"
              icon={mdiDeleteOutline}
              label="Delete child"
              onPress={() => onDelete(disableDiscardGuard)}
            />
          )}
        </Screen>
      </form.AppForm>
    </ChildTheme>
  );
}
