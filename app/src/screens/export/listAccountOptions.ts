import type { Bank } from '@bank/domain/bank/bank';
import { listChildLedgers, listChildren } from '@bank/domain/bank/queries';
import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import type { ChoiceOption } from '../../ui/ChoiceProps';

export function listAccountOptions(bank: Bank): ChoiceOption<string>[] {
  return listChildren(bank).flatMap((child) =>
    listChildLedgers(bank, child.id).map(({ account }) => ({
      value: account.id,
      label: `${child.name}'s ${ACCOUNT_NAMES[account.type]}`,
    })),
  );
}
