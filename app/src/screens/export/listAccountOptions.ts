import type { Bank } from '@bank/domain/bank/bank';
import { listChildLedgers, listChildren } from '@bank/domain/bank/queries';
import type { ChoiceOption } from '../../ui/ChoiceProps';
import { formatAccountName } from '../account/AccountScope';

export function listAccountOptions(bank: Bank): ChoiceOption<string>[] {
  return listChildren(bank).flatMap((child) =>
    listChildLedgers(bank, child.id).map((ledger) => ({
      value: ledger.account.id,
      label: formatAccountName({ child, ledger }),
    })),
  );
}
