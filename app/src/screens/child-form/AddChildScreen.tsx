import { listChildren } from '@bank/domain/bank/queries';
import { REFUSAL_MESSAGES } from '@bank/domain/changes/refusal';
import { pickUnusedColour } from '@bank/domain/family/childColours';
import { LIMITS } from '@bank/domain/limits';
import { useState } from 'react';
import { useBank } from '../../state/bankHooks';
import { useCreateId } from '../../state/deviceHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ChildForm } from './ChildForm';

export function AddChildScreen() {
  const createId = useCreateId();
  const [ids] = useState(() => ({
    id: createId(),
    everydayAccountId: createId(),
    savingsAccountId: createId(),
  }));
  const siblings = listChildren(useBank()).filter((child) => child.id !== ids.id);

  if (siblings.length >= LIMITS.childCount) {
    return (
      <Screen title="Add child" width="form">
        <EmptyState
          title={REFUSAL_MESSAGES.TOO_MANY_CHILDREN}
          message="To make room, delete a child who no longer uses the bank."
        />
      </Screen>
    );
  }
  return (
    <ChildForm
      title="Add child"
      childId={ids.id}
      initialFields={{ name: '', colour: pickUnusedColour(siblings) }}
      createEdit={(fields) => ({ table: 'children', row: { ...ids, ...fields } })}
    />
  );
}
