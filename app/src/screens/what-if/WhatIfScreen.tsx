import type { Child } from '@bank/domain/family/child';
import { mdiEyeOutline, mdiHelpCircleOutline } from '@mdi/js';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { Button } from '../../ui/Button';
import { WhatIfChart } from '../../ui/charts/WhatIfChart';
import { Columns } from '../../ui/Columns';
import { LeafCard } from '../../ui/LeafCard';
import { Screen } from '../../ui/Screen';
import { ChildScope } from '../child-view/ChildScope';
import { GuessQuestion } from './GuessQuestion';
import { GuessResult } from './GuessResult';
import { ScenarioSliders } from './ScenarioSliders';
import { useWhatIf } from './useWhatIf';
import { WhatIfSummary } from './WhatIfSummary';

export function WhatIfScreen({ route }: ScreenProps<'WhatIf'>) {
  const { childId, mode } = route.params;
  return (
    <ChildScope childId={childId}>
      {(child) => <WhatIfView child={child} startsWithGuess={mode === 'guess'} />}
    </ChildScope>
  );
}

function WhatIfView({ child, startsWithGuess }: { child: Child; startsWithGuess: boolean }) {
  const { baseline, scenario, whatIf, guessStage, guessMills, ...actions } = useWhatIf(
    child.id,
    startsWithGuess,
  );

  if (guessStage === 'guessing') {
    return (
      <Screen
        title="Guess first"
        actions={<Button icon={mdiEyeOutline} label="Show me" onPress={actions.revealAnswer} />}
      >
        <GuessQuestion
          baseline={baseline}
          scenario={scenario}
          whatIf={whatIf}
          guessMills={guessMills}
          onChange={actions.setGuessMills}
        />
      </Screen>
    );
  }

  const isRevealed = guessStage === 'revealed';
  return (
    <Screen
      title="What if?"
      headerActions={
        <Button
          variant="text"
          compact
          icon={mdiHelpCircleOutline}
          label="Guess first"
          onPress={actions.startGuess}
        />
      }
    >
      <Columns>
        <LeafCard>
          <WhatIfChart whatIf={whatIf} guessMills={isRevealed ? guessMills : undefined} />
        </LeafCard>
        {isRevealed ? (
          <GuessResult guessMills={guessMills} whatIf={whatIf} onClose={actions.closeGuess} />
        ) : (
          <>
            <ScenarioSliders
              baseline={baseline}
              scenario={scenario}
              onChange={actions.setScenario}
            />
            <WhatIfSummary baseline={baseline} scenario={scenario} whatIf={whatIf} />
          </>
        )}
      </Columns>
    </Screen>
  );
}
