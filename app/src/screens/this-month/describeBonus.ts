import { findForfeitingWithdrawal } from '@bank/domain/simulator/explainRun';
import type { MonthForecast } from '@bank/domain/simulator/thisMonth';
import { mdiStar, mdiStarOffOutline, mdiStarOutline } from '@mdi/js';
import type { Format } from '../../ui/FormatContext';
import type { StatusTone } from '../../ui/statusColours';
import { describeMissedBonus } from '../story/describeMissedBonus';

interface BonusDescription {
  tone: StatusTone;
  icon: string;
  title: string;
  message: string;
}

/** Returns null in a bank that pays no bonus. */
export function describeBonus(forecast: MonthForecast, format: Format): BonusDescription | null {
  const { ledger, month, terms, bonusStatus, qualifyingPayday, possibleBonusMills } = forecast;
  if (terms.bonusRate === 0) return null;
  // A transfer out of Everyday keeps its bonus, so there only spending counts.
  const condition = ledger.account.type === 'EVERYDAY' ? 'spend nothing' : 'take nothing out';
  switch (bonusStatus) {
    case 'EARNED': {
      const reason = qualifyingPayday
        ? `Pocket money goes in on ${format.formatDay(qualifyingPayday)}.`
        : 'You have put money in.';
      return {
        tone: 'success',
        icon: mdiStar,
        title: 'Bonus on track',
        message: `${reason} If you ${condition}, the bonus is yours.`,
      };
    }
    case 'NO_LODGEMENT': {
      const reward =
        possibleBonusMills > 0 ? `at least ${format.formatMoney(possibleBonusMills)} more` : 'it';
      return {
        tone: 'warning',
        icon: mdiStarOutline,
        title: 'You can still earn the bonus',
        message: `Put some money in and ${condition}, and you get ${reward}.`,
      };
    }
    case 'WITHDRAWAL':
      return {
        tone: 'neutral',
        icon: mdiStarOffOutline,
        title: 'Try for the bonus next month',
        message: describeMissedBonus(findForfeitingWithdrawal(ledger, month), format),
      };
  }
}
