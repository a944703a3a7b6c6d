import { memberSchema } from '@bank/domain/family/member';
import { useState } from 'react';
import { useActor, useBank } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Screen } from '../../ui/Screen';
import { useCloseScreen } from '../../ui/useCloseScreen';

export function MemberNameScreen() {
  const closeScreen = useCloseScreen();
  const { id } = useActor();
  const member = useBank().members.get(id);
  const { submitEdit } = useEdits();
  const [defaultValues] = useState({ name: member?.name ?? '' });
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    defaultValues,
    async onSubmit({ value }) {
      const result = await submitEdit({ table: 'members', row: { id, name: value.name.trim() } });
      if (!result.ok) return setErrorMessage(result.message);
      closeScreen();
    },
  });
  useDiscardGuard(form);

  return (
    <form.AppForm>
      <Screen
        title="Your name"
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Save" />}
      >
        <form.AppField name="name" validators={{ onSubmit: memberSchema.shape.name }}>
          {(field) => (
            <field.TextField
              label="Name"
              hint="Shown on the entries you make. For example Mum, Dad or Granny."
              autoFocus
              autoCapitalize="words"
              selectTextOnFocus
            />
          )}
        </form.AppField>
      </Screen>
    </form.AppForm>
  );
}
