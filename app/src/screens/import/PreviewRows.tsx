import { formatDay } from '@bank/domain/calendar/formatDate';
import { getSignedMills, isManualKind, KIND_NAMES } from '@bank/domain/ledger/transaction';
import type { ImportOutcome } from '@bank/domain/protocol/imports';
import { AmountText } from '../../ui/AmountText';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { formatOutcomeAccount } from './OutcomeSummary';
import { ShortenedList } from './ShortenedList';

function describeRow(row: ImportOutcome['rows'][number], { accounts }: ImportOutcome): string {
  const parts = [formatDay(row.date), KIND_NAMES[row.kind]];
  const account = accounts.find(({ accountId }) => accountId === row.accountId);
  if (account && accounts.length > 1) parts.push(formatOutcomeAccount(account));
  return parts.join(' · ');
}

export function PreviewRows({ outcome }: { outcome: ImportOutcome }) {
  const { rows, newCount, duplicateCount, skippedRows, skippedCount } = outcome;
  return (
    <>
      <Section title="Entries">
        <ShortenedList totalCount={newCount + duplicateCount} expandLabel="Show more entries">
          {rows.map((row, index) => (
            <ListRow
              key={index}
              title={row.note || KIND_NAMES[row.kind]}
              description={describeRow(row, outcome)}
              trailing={
                <AmountText
                  signed
                  mills={getSignedMills(row)}
                  tone={isManualKind(row.kind) ? undefined : 'interest'}
                />
              }
            >
              {row.isDuplicate && <Badge label="Already in the bank" />}
            </ListRow>
          ))}
        </ShortenedList>
      </Section>
      {skippedCount > 0 && (
        <Section title="Rows left out">
          <ShortenedList totalCount={skippedCount} expandLabel="Show more rows">
            {skippedRows.map(({ line, text }) => (
              <ListRow key={line} title={`Line ${line}`} description={text} />
            ))}
          </ShortenedList>
        </Section>
      )}
    </>
  );
}
