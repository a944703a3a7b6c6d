import { listChildren } from '@bank/domain/bank/queries';
import { REFUSAL_MESSAGES } from '@bank/domain/changes/refusal';
import type { Child } from '@bank/domain/family/child';
import { CHILD_COLOURS } from '@bank/domain/family/childColours';
import { LIMITS } from '@bank/domain/limits';
import { useState } from 'react';
import { useBank } from '../../state/bankHooks';
import { useCreateId } from '../../state/deviceHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ChildForm } from './ChildForm';

function findUnusedColour(siblings: Child[]): string {
  const usedColours = siblings.map((sibling) => sibling.colour.toLowerCase());
  return (CHILD_COLOURS.find(({ hex }) => !usedColours.includes(hex)) ?? CHILD_COLOURS[0]).hex;
}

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
      initialFields={{ name: '', colour: findUnusedColour(siblings) }}
      createEdit={(fields) => ({ table: 'children', row: { ...ids, ...fields } })}
    />
  );
}
