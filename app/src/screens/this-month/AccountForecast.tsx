import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import type { MonthForecast } from '@bank/domain/simulator/thisMonth';
import { AmountText } from '../../ui/AmountText';
import { useFormat } from '../../ui/FormatContext';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { describeBonus } from './describeBonus';

export function AccountForecast({ forecast }: { forecast: MonthForecast }) {
  const format = useFormat();
  const bonus = describeBonus(forecast, format);
  return (
    <Section title={ACCOUNT_NAMES[forecast.ledger.account.type]} gap="none">
      {bonus !== null && <Notice {...bonus} />}
      <ListRow
        title="Interest"
        description={`On the ${format.formatMoney(forecast.closingBeforeMills)} you will have`}
        trailing={<AmountText signed tone="interest" mills={forecast.baseMills} />}
      />
      {bonus !== null && (
        <ListRow
          title="Bonus"
          trailing={<AmountText signed tone="interest" mills={forecast.bonusMills} />}
        />
      )}
    </Section>
  );
}
