import { COLUMN_ROLES, type ColumnRole } from '@bank/domain/import/columnRoles';
import type { ImportReading } from '@bank/domain/protocol/imports';
import { useState } from 'react';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { AppText } from '../../ui/AppText';
import { PickerDialog } from '../../ui/Picker';
import { Section } from '../../ui/Section';
import type { OptionsProps } from './OptionsProps';

const ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  amount: 'Amount',
  moneyIn: 'Money in',
  moneyOut: 'Money out',
  interest: 'Interest',
  kind: 'Kind of entry',
  note: 'Note',
  balance: 'Balance to check',
  child: 'Child',
  account: 'Account',
  ignore: 'Left out',
};

const ROLE_OPTIONS = COLUMN_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

export function ColumnChoices({
  reading,
  options,
  onChange,
}: OptionsProps & { reading: ImportReading }) {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const columns = reading.columns.map(({ header, sample, role }, index) => ({
    title: header || `Column ${index + 1}`,
    sample,
    // `reading` lags behind `options` while a new preview loads.
    role: options.columns?.[index] ?? role,
  }));
  const edited = editedIndex === null ? undefined : columns[editedIndex];

  function changeRole(newRole: ColumnRole) {
    const roles = columns.map(({ role }, index) => (index === editedIndex ? newRole : role));
    onChange({ columns: roles, interestPaidThrough: undefined });
  }

  if (columns.length === 0) return null;
  return (
    <Section title="Columns" gap="none">
      <AppText variant="secondary">Choose a column to change how it is read.</AppText>
      {columns.map(({ title, sample, role }, index) => (
        <ListRow
          key={index}
          title={title}
          description={sample}
          trailing={
            <Badge label={ROLE_LABELS[role]} tone={role === 'ignore' ? 'neutral' : 'info'} />
          }
          onPress={() => setEditedIndex(index)}
        />
      ))}
      {edited && (
        <PickerDialog
          label={`Read "${edited.title}" as`}
          options={ROLE_OPTIONS}
          value={edited.role}
          onChange={changeRole}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
