import type { ImportFix } from '@bank/domain/protocol/imports';
import { useBank } from '../../state/bankHooks';
import type { ImportPreview } from '../../state/importHooks';
import { FieldFrame } from '../../ui/FieldFrame';
import { Picker } from '../../ui/Picker';
import { SegmentedChoice } from '../../ui/SegmentedChoice';
import type { ChoiceProps } from '../../ui/ChoiceProps';
import { SwitchRow } from '../../ui/SwitchRow';
import { listAccountOptions } from '../export/listAccountOptions';
import type { OptionsProps } from './OptionsProps';

const DATE_ORDERS = [
  { value: 'DAY_FIRST', label: 'Day first' },
  { value: 'MONTH_FIRST', label: 'Month first' },
] as const;

const DECIMAL_MARKS = [
  { value: '.', label: '1,234.56' },
  { value: ',', label: '1.234,56' },
] as const;

const DIRECTIONS = [
  { value: 'in', label: 'Money in' },
  { value: 'out', label: 'Money out' },
] as const;

const FIXES: { fix: ImportFix; label: string }[] = [
  { fix: 'ROUND_AMOUNTS', label: 'Round amounts with too many decimals' },
  { fix: 'SHORTEN_NOTES', label: 'Shorten notes that are too long' },
  { fix: 'SKIP_FUTURE', label: 'Leave out rows dated in the future' },
  { fix: 'ADD_OPENING_BALANCE', label: 'Add the opening balance as a lodgement' },
];

function setMembership<Item>(items: Item[] = [], item: Item, isMember: boolean): Item[] {
  const others = items.filter((other) => other !== item);
  return isMember ? [...others, item] : others;
}

function Question<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <FieldFrame label={props.label}>
      <SegmentedChoice {...props} />
    </FieldFrame>
  );
}

function KindQuestion({ kind, options, onChange }: OptionsProps & { kind: string }) {
  const kindsByDirection = { in: options.inKinds, out: options.outKinds };
  return (
    <Question
      label={`"${kind}" is`}
      options={DIRECTIONS}
      value={DIRECTIONS.find(({ value }) => kindsByDirection[value]?.includes(kind))?.value}
      onChange={(direction) =>
        onChange({
          inKinds: setMembership(options.inKinds, kind, direction === 'in'),
          outKinds: setMembership(options.outKinds, kind, direction === 'out'),
        })
      }
    />
  );
}

/** Shows only the choices that matter for this file. */
export function ReadingQuestions({
  preview,
  options,
  onChange,
}: OptionsProps & { preview: ImportPreview }) {
  const accountOptions = listAccountOptions(useBank());
  const { reading } = preview;
  if (!reading) return null;
  const problems = preview.ok ? [] : preview.problems;
  const isAsked = (option: string) => problems.some((problem) => problem.option === option);
  const isApplied = (fix: ImportFix) => options.fixes?.includes(fix) ?? false;
  const offeredFixes = FIXES.filter(
    ({ fix }) => isApplied(fix) || problems.some((problem) => problem.fix === fix),
  );
  const namesChildren = reading.columns.some(({ role }) => role === 'child');

  return (
    <>
      {offeredFixes.map(({ fix, label }) => (
        <SwitchRow
          key={fix}
          label={label}
          value={isApplied(fix)}
          onChange={(isOn) => onChange({ fixes: setMembership(options.fixes, fix, isOn) })}
        />
      ))}
      {reading.sheetNames.length > 1 && (
        <Picker
          label="Sheet"
          options={reading.sheetNames.map((label, index) => ({ value: String(index), label }))}
          value={String(options.sheet ?? reading.sheet)}
          onChange={(index) =>
            onChange({
              sheet: Number(index),
              columns: undefined,
              dateOrder: undefined,
              decimalMark: undefined,
              interestPaidThrough: undefined,
            })
          }
        />
      )}
      {(reading.dateOrder !== null || isAsked('dateOrder')) && (
        <Question
          label="Dates are written"
          options={DATE_ORDERS}
          value={options.dateOrder ?? reading.dateOrder ?? undefined}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {(reading.decimalMark !== null || isAsked('decimalMark')) && (
        <Question
          label="Amounts are written like"
          options={DECIMAL_MARKS}
          value={options.decimalMark ?? reading.decimalMark ?? undefined}
          onChange={(decimalMark) => onChange({ decimalMark })}
        />
      )}
      {reading.unknownKinds.map((kind) => (
        <KindQuestion key={kind} kind={kind} options={options} onChange={onChange} />
      ))}
      {(!namesChildren || isAsked('accountId')) && (
        <Picker
          label="Into account"
          hint={accountOptions.length === 0 ? 'Add a child first' : undefined}
          options={accountOptions}
          value={options.accountId}
          onChange={(accountId) => onChange({ accountId })}
        />
      )}
    </>
  );
}
