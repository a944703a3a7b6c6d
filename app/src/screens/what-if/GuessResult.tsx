import type { Mills } from '@bank/domain/money/mills';
import type { WhatIf } from '@bank/domain/simulator/whatIf';
import { mdiTuneVariant } from '@mdi/js';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/FormatContext';
import { LeafCard } from '../../ui/LeafCard';
import { useAnnouncement } from '../../ui/useAnnouncement';

const CLOSE_GUESS_TOLERANCE = 0.05;

interface GuessResultProps {
  guessMills: Mills;
  whatIf: WhatIf;
  onClose: () => void;
}

function getFeedback(guessMills: Mills, { finalMills, reachesCap }: WhatIf) {
  const answerMills = finalMills.withInterest;
  if (Math.abs(guessMills - answerMills) <= answerMills * CLOSE_GUESS_TOLERANCE) {
    return { title: 'Great guess!', explanation: 'You know how money grows.' };
  }
  if (guessMills < answerMills) {
    return {
      title: 'Even more than you guessed!',
      explanation: reachesCap
        ? 'Interest comes every single month, and it all adds up.'
        : 'Most people expect a straight line. But interest earns its own interest, so the line bends upwards.',
    };
  }
  return {
    title: 'Not that much yet',
    explanation: 'Interest starts slowly. The longer you wait, the faster it grows.',
  };
}

export function GuessResult({ guessMills, whatIf, onClose }: GuessResultProps) {
  const answerMills = whatIf.finalMills.withInterest;
  const { formatMoney } = useFormat();
  const { title, explanation } = getFeedback(guessMills, whatIf);
  const comparison = `You guessed ${formatMoney(guessMills)}. It grows to ${formatMoney(answerMills)}.`;
  useAnnouncement(comparison);
  return (
    <>
      <LeafCard tinted>
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText variant="child" role="alert">
          {comparison}
        </AppText>
        <AppText variant="child">{explanation}</AppText>
      </LeafCard>
      <Button icon={mdiTuneVariant} label="Try the sliders" onPress={onClose} />
    </>
  );
}
