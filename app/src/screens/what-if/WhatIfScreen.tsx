import type { Child } from '@bank/domain/family/child';
import { mdiEyeOutline, mdiHelpCircleOutline } from '@mdi/js';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { Button } from '../../ui/Button';
import { WhatIfChart } from '../../ui/charts/WhatIfChart';
import { Columns } from '../../ui/Columns';
import { IconButton } from '../../ui/IconButton';
import { LeafCard } from '../../ui/LeafCard';
import { Screen } from '../../ui/Screen';
import { useFontScale } from '../../ui/useFontScale';
import { ChildScope } from '../child/ChildScope';
import { GuessQuestion } from './GuessQuestion';
import { GuessResult } from './GuessResult';
import { ScenarioSliders } from './ScenarioSliders';
import { useWhatIf } from './useWhatIf';
import { WhatIfSummary } from './WhatIfSummary';

const MAX_LABELLED_FONT_SCALE = 1.3;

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

  // Each stage has its own `key`, so that it opens scrolled to the top.
  if (guessStage === 'guessing') {
    return (
      <Screen
        key={guessStage}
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
      key={guessStage}
      title="What if?"
      headerActions={<GuessButton onPress={actions.startGuess} />}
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

/** Drops its label where large text would leave the header no room for the title. */
function GuessButton({ onPress }: { onPress: () => void }) {
  const fontScale = useFontScale();
  const buttonProps = { icon: mdiHelpCircleOutline, label: 'Guess first', onPress };
  if (fontScale > MAX_LABELLED_FONT_SCALE) return <IconButton {...buttonProps} />;
  return <Button variant="text" compact {...buttonProps} />;
}
