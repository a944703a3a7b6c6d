import type { Child } from '@bank/domain/family/child';
import { mdiEyeOutline, mdiHelpCircleOutline } from '@mdi/js';
import { memo } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useFontScale } from '../../ui/useFontScale';
import { ChildScope } from '../child/ChildScope';
import { GuessQuestion } from './GuessQuestion';
import { ScenarioColumns, WhatIfContext } from './ScenarioColumns';
import { useWhatIf } from './useWhatIf';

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
  const state = useWhatIf(child.id, startsWithGuess);

  if (state.guessStage === 'guessing') {
    return (
      <Screen
        title="Guess first"
        actions={<Button icon={mdiEyeOutline} label="Show me" onPress={state.revealAnswer} />}
      >
        <GuessQuestion
          baseline={state.baseline}
          scenario={state.scenario}
          whatIf={state.whatIf}
          guessMills={state.guessMills}
          onChange={state.setGuessMills}
        />
      </Screen>
    );
  }

  // Each stage has its own `key`, so that it opens scrolled to the top.
  return (
    <WhatIfContext value={state}>
      <ScenarioScreen key={state.guessStage} onStartGuess={state.startGuess} />
    </WhatIfContext>
  );
}

/** Memoised, so that a slider move renders only `ScenarioColumns`, which reads `WhatIfContext`. */
const ScenarioScreen = memo(function ScenarioScreen({
  onStartGuess,
}: {
  onStartGuess: () => void;
}) {
  return (
    <Screen title="What if?" headerActions={<GuessButton onPress={onStartGuess} />}>
      <ScenarioColumns />
    </Screen>
  );
});

/** Drops its label where large text would leave the header no room for the title. */
function GuessButton({ onPress }: { onPress: () => void }) {
  const fontScale = useFontScale();
  const buttonProps = { icon: mdiHelpCircleOutline, label: 'Guess first', onPress };
  if (fontScale > MAX_LABELLED_FONT_SCALE) return <IconButton {...buttonProps} />;
  return <Button variant="text" compact {...buttonProps} />;
}
