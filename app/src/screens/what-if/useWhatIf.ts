import type { Mills } from '@bank/domain/money/mills';
import { getInitialScenario, getScenarioBaseline } from '@bank/domain/simulator/scenario';
import { projectWhatIf } from '@bank/domain/simulator/whatIf';
import { useCallback, useMemo, useState } from 'react';
import { useBank, useToday } from '../../state/bankHooks';

type GuessStage = 'none' | 'guessing' | 'revealed';

const GUESS_MONTH_COUNTS = [36, 60, 120, 180, 240] as const;

export function useWhatIf(childId: string, startsWithGuess: boolean) {
  const bank = useBank();
  const today = useToday();
  const baseline = useMemo(() => getScenarioBaseline(bank, childId, today), [bank, childId, today]);
  const [scenario, setScenario] = useState(() => getInitialScenario(baseline));
  const [guessStage, setGuessStage] = useState<GuessStage>(startsWithGuess ? 'guessing' : 'none');
  const [guessMills, setGuessMills] = useState<Mills | null>(null);
  const whatIf = useMemo(() => projectWhatIf(baseline, scenario), [baseline, scenario]);

  /** Changes the horizon, because the answer for the current one is already on screen. */
  const startGuess = useCallback(() => {
    setScenario((previous) => {
      const longerMonthCount = GUESS_MONTH_COUNTS.find((count) => count > previous.monthCount);
      return { ...previous, monthCount: longerMonthCount ?? GUESS_MONTH_COUNTS[0] };
    });
    setGuessMills(null);
    setGuessStage('guessing');
  }, []);

  return {
    baseline,
    scenario,
    whatIf,
    guessStage,
    guessMills: guessMills ?? whatIf.finalMills.withoutInterest,
    setScenario,
    setGuessMills,
    startGuess,
    revealAnswer: () => setGuessStage('revealed'),
    closeGuess: () => setGuessStage('none'),
  };
}
