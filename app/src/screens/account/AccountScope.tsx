import type { Child } from '@bank/domain/family/child';
import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import type { Ledger } from '@bank/domain/ledger/ledger';
import type { ReactNode } from 'react';
import { useBank } from '../../state/bankHooks';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { ChildTheme } from '../../ui/theme/ChildTheme';

export interface ChildAccount {
  child: Child;
  ledger: Ledger;
}

/** Returns a name such as "Ava's Savings". */
export function formatAccountName({ child, ledger }: ChildAccount): string {
  return `${child.name}'s ${ACCOUNT_NAMES[ledger.account.type]}`;
}

interface AccountScopeProps {
  accountId: string;
  children: (account: ChildAccount) => ReactNode;
}

/** Renders a screen in its child's colour for as long as the account exists. */
export function AccountScope({ accountId, children }: AccountScopeProps) {
  const bank = useBank();
  const ledger = bank.ledgers.get(accountId);
  const child = ledger && bank.children.getLive(ledger.account.childId);
  if (!ledger || !child) {
    return <NotFoundScreen message="This account is no longer in your bank." />;
  }
  return <ChildTheme colour={child.colour}>{children({ child, ledger })}</ChildTheme>;
}
