import { noteSchema } from '@bank/domain/bank/text';
import { createDeclineEdit } from '@bank/domain/requests/requestEdits';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank, useToday } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { Chips } from '../../ui/Chips';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { LeafCard } from '../../ui/LeafCard';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { Screen } from '../../ui/Screen';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { RequestSummary } from './RequestSummary';

const JOB_REPLIES = ['Not finished yet', 'Someone else did it'];
const OTHER_REPLIES = ["Let's talk about it", 'Save a bit more first', 'Ask again next week'];

export function DeclineRequestScreen({ route }: ScreenProps<'DeclineRequest'>) {
  const closeScreen = useCloseScreen();
  const { requestId } = route.params;
  const bank = useBank();
  const today = useToday();
  const { submitEdit } = useEdits();
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    defaultValues: { reply: '' },
    async onSubmit({ value }) {
      const result = await submitEdit(createDeclineEdit(requestId, value.reply.trim(), today));
      if (!result.ok) return setErrorMessage(result.message);
      closeScreen();
    },
  });
  useDiscardGuard(form);

  const request = bank.requests.getLive(requestId);
  const child = request && bank.children.getLive(request.childId);
  if (!request || !child) {
    return <NotFoundScreen message="This request is no longer in your bank." />;
  }

  const suggestions = request.kind === 'JOB' ? JOB_REPLIES : OTHER_REPLIES;
  return (
    <form.AppForm>
      <Screen
        title="Decline"
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Decline" />}
      >
        <LeafCard>
          <RequestSummary request={request} child={child} />
        </LeafCard>
        <form.AppField name="reply" validators={{ onSubmit: noteSchema }}>
          {(field) => (
            <field.TextField label="Note" hint={`Optional. ${child.name} will see it.`} />
          )}
        </form.AppField>
        <Chips
          label="Suggested notes"
          options={suggestions.map((reply) => ({ value: reply, label: reply }))}
          onChange={(reply) => form.setFieldValue('reply', reply)}
        />
      </Screen>
    </form.AppForm>
  );
}
