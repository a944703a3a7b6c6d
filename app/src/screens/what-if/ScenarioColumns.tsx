import { createContext, useContext } from 'react';
import { WhatIfChart } from '../../ui/charts/WhatIfChart';
import { Columns } from '../../ui/Columns';
import { LeafCard } from '../../ui/LeafCard';
import { GuessResult } from './GuessResult';
import { ScenarioSliders } from './ScenarioSliders';
import type { useWhatIf } from './useWhatIf';
import { WhatIfSummary } from './WhatIfSummary';

export const WhatIfContext = createContext<ReturnType<typeof useWhatIf> | null>(null);

/** The chart, beside the sliders or the result of a guess. */
export function ScenarioColumns() {
  const state = useContext(WhatIfContext);
  if (state === null) {
    throw new Error('ScenarioColumns requires a WhatIfContext ancestor');
  }
  const { baseline, scenario, whatIf, guessStage, guessMills, setScenario, closeGuess } = state;
  const isRevealed = guessStage === 'revealed';
  return (
    <Columns>
      <LeafCard>
        <WhatIfChart whatIf={whatIf} guessMills={isRevealed ? guessMills : undefined} />
      </LeafCard>
      {isRevealed ? (
        <GuessResult guessMills={guessMills} whatIf={whatIf} onClose={closeGuess} />
      ) : (
        <>
          <ScenarioSliders baseline={baseline} scenario={scenario} onChange={setScenario} />
          <WhatIfSummary baseline={baseline} scenario={scenario} whatIf={whatIf} />
        </>
      )}
    </Columns>
  );
}
