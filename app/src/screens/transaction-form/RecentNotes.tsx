import type { Ledger } from '@bank/domain/ledger/ledger';
import { listRecentNotes } from '@bank/domain/ledger/listRecentNotes';
import type { ManualKind } from '@bank/domain/ledger/transaction';
import { useMemo } from 'react';
import { Chips } from '../../ui/Chips';

interface RecentNotesProps {
  ledger: Ledger;
  kind: ManualKind;
  isTransfer: boolean;
  onSelect: (note: string) => void;
}

export function RecentNotes({ ledger, kind, isTransfer, onSelect }: RecentNotesProps) {
  const notes = useMemo(
    () => listRecentNotes(ledger, { kind, isTransfer }),
    [ledger, kind, isTransfer],
  );
  if (notes.length === 0) return null;
  const options = notes.map((note) => ({ value: note, label: note }));
  return <Chips label="Recent notes" options={options} onChange={onSelect} />;
}
