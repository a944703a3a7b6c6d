import { formatDay, formatMonth } from '@bank/domain/calendar/formatDate';
import { addMonths, getFirstDay, type Month } from '@bank/domain/calendar/month';
import type { InterestBacklog } from '@bank/domain/interest/backlog';
import { needsCatchUp, type InterestSelection } from '@bank/domain/interest/interestSelection';
import { MonthSelector } from '../../ui/MonthSelector';
import { Notice } from '../../ui/Notice';
import { SegmentedChoice } from '../../ui/SegmentedChoice';

const TYPE_OPTIONS = [
  { value: 'CATCH_UP', label: 'Catch up' },
  { value: 'RUN', label: 'One month' },
] as const;

interface SelectionControlsProps {
  selection: InterestSelection;
  backlog: InterestBacklog;
  lastMonth: Month;
  onChange: (fields: Partial<InterestSelection>) => void;
}

export function SelectionControls({
  selection,
  backlog,
  lastMonth,
  onChange,
}: SelectionControlsProps) {
  const [oldestWaitingMonth] = backlog.waitingMonths;
  const isSingleMonth = selection.type === 'RUN';
  const isUpToDate = oldestWaitingMonth === undefined && backlog.outOfDateMonths.length === 0;
  return (
    <>
      {needsCatchUp(backlog) && (
        <SegmentedChoice
          label="Months to calculate"
          options={TYPE_OPTIONS}
          value={selection.type}
          onChange={(type) => onChange({ type })}
        />
      )}
      {isSingleMonth && (
        <MonthSelector
          month={selection.month}
          max={lastMonth}
          onChange={(month) => onChange({ month })}
        />
      )}
      {isUpToDate && (
        <Notice
          tone="success"
          title="No interest is waiting"
          message={`This month's can be paid from ${formatDay(getFirstDay(addMonths(lastMonth, 2)))}.`}
        />
      )}
      {isSingleMonth &&
        oldestWaitingMonth !== undefined &&
        oldestWaitingMonth < selection.month && (
          <Notice
            tone="warning"
            title="An earlier month has not been calculated"
            message={`Start with ${formatMonth(oldestWaitingMonth)}, so that its interest earns interest too.`}
          />
        )}
    </>
  );
}
