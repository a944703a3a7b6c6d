import { addMonths, getMonth, listMonths, type Month } from '@bank/domain/calendar/month';
import type { Child } from '@bank/domain/family/child';
import { buildStatement, getChildFirstMonth } from '@bank/domain/statements/buildStatement';
import { mdiPrinterOutline, mdiShareVariantOutline } from '@mdi/js';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank, useToday } from '../../state/bankHooks';
import { usePorts } from '../../state/deviceHooks';
import { usePrintPage } from '../../state/fileHooks';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/FormatContext';
import { MonthSelector } from '../../ui/MonthSelector';
import { Chips } from '../../ui/Chips';
import { Screen } from '../../ui/Screen';
import { SegmentedChoice } from '../../ui/SegmentedChoice';
import { ChildScope } from '../child/ChildScope';
import { describeStatement } from './describeStatement';
import { renderStatementPage } from './renderStatementPage';
import { StatementPreview } from './StatementPreview';

const LENGTHS = [
  { value: 'month', label: 'A month' },
  { value: 'year', label: 'A year' },
];

const getYear = (month: Month) => month.slice(0, 4);

function ChildStatement({ child }: { child: Child }) {
  const bank = useBank();
  const today = useToday();
  const format = useFormat();
  const { usesShareSheet } = usePorts().files;
  const printPage = usePrintPage();
  const thisMonth = getMonth(today);
  const firstMonth = getChildFirstMonth(bank, child.id) ?? thisMonth;
  const [length, setLength] = useState('month');
  const [month, setMonth] = useState(firstMonth < thisMonth ? addMonths(thisMonth, -1) : thisMonth);
  const [year, setYear] = useState(getYear(month));

  const years = [...new Set(listMonths(firstMonth, thisMonth).map(getYear))];
  const period =
    length === 'month' ? { from: month, to: month } : { from: `${year}-01`, to: `${year}-12` };
  const statement = buildStatement(bank, child, period, today);
  const text = describeStatement(statement, format);

  function printStatement() {
    const html = renderStatementPage(bank, statement, format);
    printPage.mutate({ title: `${text.title} ${text.period}`, html });
  }

  return (
    <Screen
      title={text.title}
      width="form"
      errorMessage={printPage.error?.message}
      actions={
        <Button
          icon={usesShareSheet ? mdiShareVariantOutline : mdiPrinterOutline}
          label={usesShareSheet ? 'Share' : 'Print or save as PDF'}
          onPress={printStatement}
        />
      }
    >
      <SegmentedChoice label="Period" options={LENGTHS} value={length} onChange={setLength} />
      {length === 'month' ? (
        <MonthSelector month={month} min={firstMonth} max={thisMonth} onChange={setMonth} />
      ) : (
        <Chips
          label="Year"
          options={years.map((value) => ({ value, label: value }))}
          value={year}
          onChange={setYear}
        />
      )}
      <StatementPreview statement={statement} text={text} />
    </Screen>
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  return (
    <ChildScope childId={route.params.childId} notFoundMessage="This child is not in your bank.">
      {(child) => <ChildStatement child={child} />}
    </ChildScope>
  );
}
